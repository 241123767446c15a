import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';
import Button from './Button';
import Sheet from './Sheet';

function WheelPicker({ mode, value, timeZone, onConfirm }) {
    const [draft, setDraft] = useState(value);
    return (
        <>
            <DateTimePicker
                mode={mode}
                value={draft}
                timeZoneName={timeZone}
                display="spinner"
                locale="en-GB"
                themeVariant="dark"
                onValueChange={(event, date) => setDraft(date)}
                style={styles.wheel}
            />
            <Button label="Done" onPress={() => onConfirm(draft)} />
        </>
    );
}

function IosPicker({ visible, title, onClose, ...wheelProps }) {
    return (
        <Sheet visible={visible} title={title} onClose={onClose}>
            <WheelPicker {...wheelProps} />
        </Sheet>
    );
}

// Android has no combined dialog, so `datetime` asks for the date and then for the time.
function AndroidPicker({ visible, mode, value, timeZone, onConfirm, onClose }) {
    const openDialogs = useEffectEvent(() => {
        function openDialog(dialogMode, dialogValue, onSelect) {
            DateTimePickerAndroid.open({
                mode: dialogMode,
                value: dialogValue,
                timeZoneName: timeZone,
                is24Hour: true,
                onValueChange: (event, date) => onSelect(date),
                onDismiss: onClose,
                onError: onClose,
            });
        }
        if (mode === 'time') openDialog('time', value, onConfirm);
        else openDialog('date', value, (date) => openDialog('time', date, onConfirm));
    });

    useEffect(() => {
        if (visible) openDialogs();
    }, [visible]);

    return null;
}

/**
 * The platform's picker, reached through `useServices().DateTimePicker`.
 * @param props `{ visible, title, mode: 'time' | 'datetime', value: Date, timeZone, onChange, onClose }`
 */
export default function NativeDateTimePicker({ onChange, ...pickerProps }) {
    const Picker = Platform.OS === 'android' ? AndroidPicker : IosPicker;

    function handleConfirm(date) {
        onChange(date);
        pickerProps.onClose();
    }

    return <Picker onConfirm={handleConfirm} {...pickerProps} />;
}

const styles = StyleSheet.create({
    wheel: { alignSelf: 'center' },
});
