import moment from 'moment-timezone';
import { formatTime } from '../../utils/time';
import DateTimeField from '../DateTimeField';

// A weekly time has no date, so it is picked in a zone without daylight-saving gaps.
const PICKER_TIME_ZONE = 'UTC';

/** `value` is HH:mm. */
export default function EntryTimeField({ value, isInvalid, onChange }) {
    return (
        <DateTimeField
            label="Time"
            icon="clock"
            mode="time"
            value={moment.tz(value, 'HH:mm', PICKER_TIME_ZONE).toDate()}
            valueText={value}
            timeZone={PICKER_TIME_ZONE}
            isInvalid={isInvalid}
            onChange={(date) => onChange(formatTime(date, PICKER_TIME_ZONE))}
        />
    );
}
