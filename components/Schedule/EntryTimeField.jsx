import moment from 'moment-timezone';
import { useState } from 'react';
import { useServices } from '../../hooks/useServices';
import { formatTime } from '../../utils/time';
import PickerField from '../PickerField';

// A weekly time has no date, so it is picked in a zone without daylight-saving gaps.
const PICKER_TIME_ZONE = 'UTC';

/** `value` is HH:mm. */
export default function EntryTimeField({ value, isInvalid, onChange }) {
    const { DateTimePicker } = useServices();
    const [isPicking, setIsPicking] = useState(false);
    return (
        <>
            <PickerField
                label="Time"
                valueText={value}
                icon="clock"
                isInvalid={isInvalid}
                onPress={() => setIsPicking(true)}
            />
            <DateTimePicker
                visible={isPicking}
                title="Time"
                mode="time"
                value={moment.tz(value, 'HH:mm', PICKER_TIME_ZONE).toDate()}
                timeZone={PICKER_TIME_ZONE}
                onChange={(date) => onChange(formatTime(date, PICKER_TIME_ZONE))}
                onClose={() => setIsPicking(false)}
            />
        </>
    );
}
