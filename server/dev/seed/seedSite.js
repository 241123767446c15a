import { queryRow } from '../../src/database/query.js';
import { pairDevice } from '../../src/devices/pairDevice.js';
import { updateDevice } from '../../src/devices/siteDevices.js';
import { createManualCause, SENSOR_CAUSE } from '../../src/events/causes.js';
import { changeSite } from '../../src/sites/changeSite.js';
import { createSite } from '../../src/sites/createSite.js';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '../../src/time.js';
import { TIME_ZONE } from './sampleSites.js';

const PAIRING_INTERVAL_MS = 4 * MINUTE_MS;

function seedDevice(context, { siteId, admin, pairedAt }, { state, ...input }) {
    return changeSite({ ...context, getNow: () => pairedAt }, siteId, async (transaction) => {
        const device = await pairDevice(transaction, input, createManualCause(admin));
        updateDevice(transaction, device, {
            state,
            stateChangedAt: pairedAt,
            stateCause: SENSOR_CAUSE,
            lastSeen: context.getNow(),
        });
        return device;
    });
}

/** Creates one of `SAMPLE_SITES` with its devices and members. */
export async function seedSite(context, users, sampleSite) {
    const { name } = sampleSite;
    const { admin } = users;
    const siteId = await createSite(context, admin, { name, timeZone: TIME_ZONE });

    const devices = {};
    let pairedAt = addMilliseconds(context.getNow(), -sampleSite.ageDays * DAY_MS);
    for (const device of sampleSite.devices) {
        devices[device.name] = await seedDevice(context, { siteId, admin, pairedAt }, device);
        pairedAt = addMilliseconds(pairedAt, PAIRING_INTERVAL_MS);
    }

    for (const { loginKey, level, canArm = false, lockNames = [] } of sampleSite.members) {
        const lockIds = lockNames.map((lockName) => devices[lockName].id);
        await queryRow(
            context.pool,
            `INSERT INTO memberships (site_id, user_id, level, can_arm, lock_ids)
             VALUES ($1, $2, $3, $4, $5)`,
            [siteId, users[loginKey].id, level, canArm, lockIds],
        );
    }
    return { id: siteId, name, devices };
}
