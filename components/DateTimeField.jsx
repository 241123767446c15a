import { useState } from 'react';
import { useServices } from '../hooks/useServices';
import PickerField from './PickerField';

/** A field that opens the platform's picker. `value` is a Date, and `mode` is time or datetime. */
export default function DateTimeField({ label, mode, value, timeZone, onChange, ...fieldProps }) {
    const { DateTimePicker } = useServices();
    const [isPicking, setIsPicking] = useState(false);

    return (
        <>
            <PickerField label={label} onPress={() => setIsPicking(true)} {...fieldProps} />
            <DateTimePicker
                visible={isPicking}
                title={label}
                mode={mode}
                value={value}
                timeZone={timeZone}
                onChange={onChange}
                onClose={() => setIsPicking(false)}
            />
        </>
    );
}
