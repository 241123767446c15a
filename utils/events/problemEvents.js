import { COLORS } from '../../constants/colors';
import { formatRearmDelay, getProblemAppearance } from '../problems';
import { formatTime } from '../time';

// `deviceName` is null when the problem ended because its device was deleted.
function describeResolution({ deviceName, details }) {
    if (deviceName && details.problemKind === 'offline') {
        return { title: `${deviceName} is back online`, cause: undefined };
    }
    return { title: 'Problem cleared', cause: details.message };
}

export const PROBLEM_EVENTS = {
    problemRaised: ({ details }) => ({
        title: details.message,
        cause: undefined,
        ...getProblemAppearance(details.problemKind),
    }),
    problemCleared: (event) => ({
        ...describeResolution(event),
        icon: 'check-circle',
        color: COLORS.neutral,
    }),
    rearmExtended: ({ details }, site) => ({
        title: `Re-arm put off until ${formatTime(details.rearmAt, site.timeZone)}`,
        icon: 'timer-outline',
    }),
    rearmDelayChanged: ({ details }) => ({
        title: 'Automatic re-arm changed',
        note: formatRearmDelay(details.rearmDelayMinutes),
        icon: 'timer-outline',
    }),
};
