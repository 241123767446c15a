import { useSiteDevices } from '../../hooks/useSiteDevices';
import { resolveStateColor } from '../../utils/colors';
import InlineMessage from '../InlineMessage';

const ENTRANCE_TYPES = ['padlock', 'contactSensor'];
const MAX_NAME_COUNT = 3;

const isOpenEntrance = ({ type, state }) => ENTRANCE_TYPES.includes(type) && state === 'open';

function describeOpenEntrances(names) {
    if (names.length === 1) return `${names[0]} is open`;
    const parts =
        names.length > MAX_NAME_COUNT
            ? [...names.slice(0, MAX_NAME_COUNT), `${names.length - MAX_NAME_COUNT} more`]
            : names;
    return `${parts.slice(0, -1).join(', ')} and ${parts.at(-1)} are open`;
}

export default function OpenEntrances({ site }) {
    const entrances = useSiteDevices(site.id, isOpenEntrance);
    if (entrances.length === 0) return null;

    return (
        <InlineMessage icon="unlock" color={resolveStateColor('open', site.invertColours)}>
            {describeOpenEntrances(entrances.map(({ name }) => name))}
        </InlineMessage>
    );
}
