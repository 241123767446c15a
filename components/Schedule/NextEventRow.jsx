import { ACTIONS } from '../../constants/devices';
import { formatDateTime } from '../../utils/time';
import InlineMessage from '../InlineMessage';

export default function NextEventRow({ site: { nextEvent, timeZone } }) {
    return (
        <InlineMessage icon="clock">
            {nextEvent
                ? `Next: ${ACTIONS[nextEvent.action].label} · ${formatDateTime(nextEvent.at, timeZone)}`
                : 'No scheduled events'}
        </InlineMessage>
    );
}
