import moment from 'moment-timezone';
import { generateCode } from '../../../src/access-codes/generateCode.js';
import { revokeCode } from '../../../src/access-codes/revokeCodes.js';
import { queryRow } from '../../../src/database/query.js';
import { appendEvent } from '../../../src/events/appendEvent.js';
import { createCause, createManualCause, SENSOR_CAUSE } from '../../../src/events/causes.js';
import { changeSite } from '../../../src/sites/changeSite.js';
import { addMilliseconds, MINUTE_MS } from '../../../src/time.js';
import { TIME_ZONE } from '../sampleSites.js';

const VISIT_DURATION_MS = 6 * MINUTE_MS;

/** One code of each status on Yard A. A time is `[dayOffset, localTime]`. */
const SAMPLE_CODES = [
    {
        label: 'Cleaners',
        lockName: 'Key box',
        loginKey: 'admin',
        generatedAt: [-6, '10:12'],
        validFrom: [-5, '06:00'],
        validTo: [25, '20:00'],
        usedAt: [-1, '14:20'],
    },
    {
        label: 'Fence repair',
        lockName: 'Main gate',
        loginKey: 'admin',
        generatedAt: [-5, '15:40'],
        validFrom: [-4, '08:00'],
        validTo: [3, '17:00'],
        revokedAt: [-3, '11:05'],
    },
    {
        label: 'Skip collection',
        lockName: 'Main gate',
        loginKey: 'manager',
        generatedAt: [-2, '16:05'],
        validFrom: [-1, '08:00'],
        validTo: [-1, '12:00'],
        usedAt: [-1, '10:26'],
    },
    {
        label: 'Fuel delivery',
        lockName: 'Main gate',
        loginKey: 'manager',
        generatedAt: [-1, '15:12'],
        validFrom: [2, '08:00'],
        validTo: [2, '17:00'],
    },
];

async function recordVisit(transaction, { id, lockId, label }) {
    const { client, devices, now } = transaction;
    const device = devices.find((candidate) => candidate.id === lockId);
    await queryRow(client, 'UPDATE access_codes SET last_used_at = $2 WHERE id = $1', [id, now]);
    appendEvent(transaction, {
        kind: 'stateChanged',
        device,
        cause: createCause('code', { codeLabel: label }),
        details: { state: 'open' },
    });
    appendEvent(transaction, {
        kind: 'stateChanged',
        device,
        cause: SENSOR_CAUSE,
        details: { state: 'closed' },
        at: addMilliseconds(now, VISIT_DURATION_MS),
    });
}

export async function seedAccessCodes({ context, users, sites }) {
    const site = sites['Yard A'];

    function resolveTime([dayOffset, localTime]) {
        const localDay = moment.tz(context.getNow(), TIME_ZONE).add(dayOffset, 'days');
        return moment.tz(`${localDay.format('YYYY-MM-DD')} ${localTime}`, TIME_ZONE).toDate();
    }

    const changeSiteAt = (time, applyChange) =>
        changeSite({ ...context, getNow: () => resolveTime(time) }, site.id, applyChange);

    for (const { label, lockName, loginKey, ...times } of SAMPLE_CODES) {
        const cause = createManualCause(users[loginKey]);
        const input = {
            lockId: site.devices[lockName].id,
            label,
            validFrom: resolveTime(times.validFrom),
            validTo: resolveTime(times.validTo),
        };
        const accessCode = await changeSiteAt(times.generatedAt, (transaction) =>
            generateCode(transaction, input, cause),
        );
        if (times.usedAt) {
            await changeSiteAt(times.usedAt, (transaction) => recordVisit(transaction, accessCode));
        }
        if (times.revokedAt) {
            await changeSiteAt(times.revokedAt, (transaction) =>
                revokeCode(transaction, accessCode.id, cause),
            );
        }
    }
}
