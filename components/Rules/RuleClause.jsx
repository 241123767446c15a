import { useState } from 'react';
import { useController } from 'react-hook-form';
import { DEVICE_TYPES } from '../../constants/devices';
import ChipGroup from '../ChipGroup';
import FieldError from '../FieldError';
import OptionSheet from '../OptionSheet';
import PickerField from '../PickerField';
import SectionLabel from '../SectionLabel';

function getDeviceOption({ id, name, type }) {
    const { label, icon } = DEVICE_TYPES[type];
    return { value: id, label: name, description: label, icon };
}

/**
 * One half of a rule: a device among `devices`, and one of the values that suit it.
 * @param clause `{ title, deviceField, deviceLabel, valueField, listValues, getValueLabel }`
 */
export default function RuleClause({ control, clause, devices }) {
    const { title, deviceField, deviceLabel, valueField, listValues, getValueLabel } = clause;
    const [isChoosing, setIsChoosing] = useState(false);
    const findDevice = (deviceId) => devices.find(({ id }) => id === deviceId);
    // A conflict with another rule is reported on `action`, and any change can resolve it.
    const value = useController({ control, name: valueField, rules: { deps: 'action' } });
    const deviceId = useController({
        control,
        name: deviceField,
        rules: { validate: (id) => Boolean(findDevice(id)) || 'Choose a device.', deps: 'action' },
    });
    const device = findDevice(deviceId.field.value);

    function handleDeviceChange(chosenId) {
        const values = listValues(findDevice(chosenId));
        deviceId.field.onChange(chosenId);
        if (!values.includes(value.field.value)) value.field.onChange(values[0]);
    }

    return (
        <>
            <SectionLabel isFlush>{title}</SectionLabel>
            <PickerField
                label={deviceLabel}
                valueText={device?.name ?? 'Not chosen'}
                icon="chevron-down"
                isInvalid={deviceId.fieldState.invalid}
                onPress={() => setIsChoosing(true)}
            />
            <FieldError message={deviceId.fieldState.error?.message} />
            {device && (
                <ChipGroup
                    label={title}
                    options={listValues(device).map((option) => ({
                        value: option,
                        label: getValueLabel(option),
                    }))}
                    value={value.field.value}
                    onChange={value.field.onChange}
                />
            )}
            <FieldError message={value.fieldState.error?.message} />
            <OptionSheet
                visible={isChoosing}
                title={deviceLabel}
                searchLabel="Search devices"
                options={devices.map(getDeviceOption)}
                value={deviceId.field.value}
                onChange={handleDeviceChange}
                onClose={() => setIsChoosing(false)}
            />
        </>
    );
}
