import { useController } from 'react-hook-form';
import { createDeviceOption } from '../../utils/deviceOptions';
import ChipGroup from '../ChipGroup';
import FieldError from '../FieldError';
import FieldGroupLabel from '../FieldGroupLabel';
import SelectField from '../SelectField';

/**
 * One half of a rule: a device among `devices`, and one of the values that suit it.
 * @param clause `{ title, deviceField, deviceLabel, valueField, listValues, getValueLabel }`
 */
export default function RuleClause({ control, clause, devices }) {
    const { title, deviceField, deviceLabel, valueField, listValues, getValueLabel } = clause;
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
            <FieldGroupLabel>{title}</FieldGroupLabel>
            <SelectField
                label={deviceLabel}
                searchLabel="Search devices"
                options={devices.map(createDeviceOption)}
                value={deviceId.field.value}
                errorMessage={deviceId.fieldState.error?.message}
                onChange={handleDeviceChange}
            />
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
        </>
    );
}
