import { max, sortBy } from 'lodash-es';
import moment from 'moment-timezone';
import { DEVICE_TYPES } from '../../../src/devices/deviceTypes.js';
import { updateDevice } from '../../../src/devices/siteDevices.js';
import { appendEvent } from '../../../src/events/appendEvent.js';
import { createManualCause, SCHEDULE_CAUSE, SENSOR_CAUSE } from '../../../src/events/causes.js';
import { changeSite } from '../../../src/sites/changeSite.js';
import { addMilliseconds, MINUTE_MS } from '../../../src/time.js';
import { DAILY_ROUTINES } from '../dailyRoutines.js';
import { TIME_ZONE } from '../sampleSites.js';

const DAY_OFFSETS = [-2, -1, 0];
// The daily shift of each unscheduled change, so that the days differ.
const DAILY_DRIFT_MINUTES = -3;
const CAUSE_BY_ORIGIN = { schedule: SCHEDULE_CAUSE, sensor: SENSOR_CAUSE };

function listRoutineChanges(routine, { now, users }) {
    const changes = DAY_OFFSETS.flatMap((dayOffset) => {
        const localDate = moment.tz(now, TIME_ZONE).add(dayOffset, 'days').format('YYYY-MM-DD');
        return routine.changes.map(([localTime, deviceName, state, origin]) => {
            const driftMinutes = origin === 'schedule' ? 0 : dayOffset * DAILY_DRIFT_MINUTES;
            const at = moment
                .tz(`${localDate} ${localTime}`, TIME_ZONE)
                .add(driftMinutes, 'minutes');
            const cause = CAUSE_BY_ORIGIN[origin] ?? createManualCause(users[origin]);
            return { deviceName, state, cause, at: at.toDate() };
        });
    });
    return changes.filter(({ at }) => at < now);
}

/** Returns the changes, a minute apart, that take `devices` from the routine to their own states. */
function listLastVisitChanges(routine, { now, users, devices, routineChanges }) {
    const changedDevices = devices.filter((device) => {
        const lastChange = routineChanges.findLast(({ deviceName }) => deviceName === device.name);
        return lastChange && lastChange.state !== device.state;
    });
    // A visitor disarms first and arms last.
    const orderedDevices = sortBy(changedDevices, ({ state }) => state === 'armed');
    const lastRoutineAt = max(routineChanges.map(({ at }) => at));
    return orderedDevices.map(({ name, type, state }, index) => {
        const ageMinutes = routine.lastVisitAgeMinutes + orderedDevices.length - 1 - index;
        const isSensor = DEVICE_TYPES[type].actions.length === 0;
        return {
            deviceName: name,
            state,
            cause: isSensor ? SENSOR_CAUSE : createManualCause(users[routine.lastVisitor]),
            at: max([addMilliseconds(now, -ageMinutes * MINUTE_MS), lastRoutineAt]),
        };
    });
}

function writeHistory(transaction, routine, users) {
    const { now, devices } = transaction;
    const routineChanges = listRoutineChanges(routine, { now, users });
    const lastChanges = listLastVisitChanges(routine, { now, users, devices, routineChanges });

    for (const { deviceName, state, cause, at } of [...routineChanges, ...lastChanges]) {
        const device = devices.find(({ name }) => name === deviceName);
        appendEvent(transaction, { kind: 'stateChanged', device, cause, at, details: { state } });
        updateDevice(transaction, device, { stateChangedAt: at, stateCause: cause });
    }
}

export async function seedHistory({ context, users, sites }) {
    for (const [siteName, routine] of Object.entries(DAILY_ROUTINES)) {
        await changeSite(context, sites[siteName].id, (transaction) =>
            writeHistory(transaction, routine, users),
        );
    }
}
