import { COLORS } from '../../constants/colors';
import { ACTIONS } from '../../constants/devices';
import { formatWeekdays } from '../schedule';
import { formatDateTime, formatTimeZone } from '../time';

const ICON = 'calendar-clock-outline';

const createEntryDescriber =
    (title) =>
    ({ details: { weekdays, time, action } }) => ({
        title,
        note: `${ACTIONS[action].label} ${formatWeekdays(weekdays)} at ${time}`,
        icon: ICON,
    });

function describeOccurrence(action, at, { timeZone }) {
    return `${ACTIONS[action].label} on ${formatDateTime(at, timeZone)}`;
}

export const SCHEDULE_EVENTS = {
    scheduleEntriesAdded: createEntryDescriber('Added to the schedule'),
    scheduleEntryChanged: createEntryDescriber('Schedule entry changed'),
    scheduleEntryEnabled: createEntryDescriber('Schedule entry switched on'),
    scheduleEntryDisabled: createEntryDescriber('Schedule entry switched off'),
    scheduleEntryDeleted: createEntryDescriber('Schedule entry deleted'),
    scheduleEventAmended: ({ details }, site) => ({
        title: 'Next event amended',
        note: describeOccurrence(details.action, details.at, site),
        icon: ICON,
    }),
    scheduleEventSkipped: ({ details }, site) => ({
        title: 'Next event skipped',
        note: describeOccurrence(details.originalAction, details.originalAt, site),
        icon: 'calendar-remove-outline',
        color: COLORS.warning,
    }),
    scheduleEventRestored: ({ details }, site) => ({
        title: 'Scheduled event restored',
        note: describeOccurrence(details.originalAction, details.originalAt, site),
        icon: ICON,
    }),
    scheduleTimeZoneChanged: ({ details }) => ({
        title: `Schedule now follows ${formatTimeZone(details.timeZone)}`,
        icon: ICON,
    }),
};
