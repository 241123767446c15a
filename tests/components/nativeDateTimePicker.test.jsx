import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, render } from '@testing-library/react-native';
import { Platform } from 'react-native';
import NativeDateTimePicker from '../../components/NativeDateTimePicker';
import OverlayProvider from '../../components/OverlayProvider';
import { press } from '../support/interactions';

jest.mock('@react-native-community/datetimepicker', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    DateTimePickerAndroid: { open: jest.fn() },
}));

const CHOSEN_DATE = new Date('2027-01-12T08:00:00Z');

const getLastProps = (mockFunction) => mockFunction.mock.lastCall[0];

// Android shows a date dialog and then a time dialog. iOS shows one wheel in a sheet.
const PLATFORM_PICKER = Platform.select({
    android: {
        getProps: () => getLastProps(DateTimePickerAndroid.open),
        async choose(date) {
            getLastProps(DateTimePickerAndroid.open).onValueChange(
                {},
                new Date('2027-01-12T12:00:00Z'),
            );
            getLastProps(DateTimePickerAndroid.open).onValueChange({}, date);
        },
        dismiss: async () => getLastProps(DateTimePickerAndroid.open).onDismiss(),
    },
    ios: {
        getProps: () => getLastProps(DateTimePicker),
        async choose(date) {
            act(() => getLastProps(DateTimePicker).onValueChange({}, date));
            await press('Done');
        },
        dismiss: () => press('Close sheet'),
    },
});

function renderPicker() {
    const callbacks = { onChange: jest.fn(), onClose: jest.fn() };
    render(
        <NativeDateTimePicker
            visible
            title="From"
            mode="datetime"
            value={new Date('2027-01-11T12:00:00Z')}
            timeZone="Europe/Warsaw"
            {...callbacks}
        />,
        { wrapper: OverlayProvider },
    );
    return callbacks;
}

test("the picker runs in the site's time zone", () => {
    renderPicker();

    expect(PLATFORM_PICKER.getProps().timeZoneName).toBe('Europe/Warsaw');
});

test('only the final choice is reported', async () => {
    const { onChange } = renderPicker();

    await PLATFORM_PICKER.choose(CHOSEN_DATE);

    expect(onChange.mock.calls).toEqual([[CHOSEN_DATE]]);
});

test('dismissing closes the picker without a change', async () => {
    const { onChange, onClose } = renderPicker();

    await PLATFORM_PICKER.dismiss();

    expect(onClose).toHaveBeenCalledTimes(1);
    expect(onChange).not.toHaveBeenCalled();
});
