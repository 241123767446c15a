import { randomBytes, randomUUID } from 'node:crypto';
import moment from 'moment-timezone';
import { createSession } from '../../src/auth/sessions.js';
import { saveUser } from '../../src/auth/users.js';
import { queryRow } from '../../src/database/query.js';
import { applyReport } from '../../src/devices/applyReport.js';
import { pairDevice } from '../../src/devices/pairDevice.js';
import { createManualCause } from '../../src/events/causes.js';
import { addEntries } from '../../src/schedules/entries.js';
import { changeSite } from '../../src/sites/changeSite.js';
import { createSite } from '../../src/sites/createSite.js';
import { ADMIN_EMAIL } from './serverProcess.js';

const SECURE_STATE_BY_TYPE = { cctv: 'armed', floodSensor: 'dry', ioController: 'off' };

export const createSerial = () => `T-${randomBytes(6).toString('hex').toUpperCase()}`;

/** Returns a new user who may create sites, with the `token` of a session. */
export async function insertAdmin(context) {
    const user = await saveUser(context, {
        iss: 'https://id.example.com',
        sub: randomUUID(),
        email: ADMIN_EMAIL,
        email_verified: true,
        name: 'Test Admin',
    });
    return { ...user, token: await createSession(context, user.id) };
}

async function insertDevice(transaction, admin, { type, state, ...input }) {
    const deviceInput = { type, name: type, serial: createSerial(), ...input };
    const device = await pairDevice(transaction, deviceInput, createManualCause(admin));
    await applyReport(transaction, device, {
        reportId: randomUUID(),
        reportedAt: transaction.now,
        state: state ?? SECURE_STATE_BY_TYPE[type] ?? 'closed',
        isSnapshot: true,
    });
    return { ...device, path: `/sites/${device.siteId}/devices/${device.id}` };
}

/** Creates a site whose `devices` have reported their `state`, by default the secure one. */
export async function insertSite(context, admin, deviceInputs) {
    const id = await createSite(context, admin, { name: 'Yard A', timeZone: 'UTC' });
    const devices = [];
    await changeSite(context, id, async (transaction) => {
        for (const input of deviceInputs) {
            devices.push(await insertDevice(transaction, admin, input));
        }
    });
    return { id, devices, path: `/sites/${id}` };
}

export function insertRule({ pool }, { trigger, triggerEvent, target, action }) {
    return queryRow(
        pool,
        `INSERT INTO rules (site_id, trigger_device_id, trigger_event, target_device_id, action,
                            enabled, created_at)
         VALUES ($1, $2, $3, $4, $5, true, now())`,
        [trigger.siteId, trigger.id, triggerEvent, target.id, action],
    );
}

/** Adds a weekly entry for the weekday and minute of `at`. */
export function insertScheduleEntry(context, admin, { site, action, at }) {
    const input = {
        weekdays: [moment.utc(at).isoWeekday()],
        time: moment.utc(at).format('HH:mm'),
        action,
    };
    return changeSite(context, site.id, (transaction) =>
        addEntries(transaction, input, createManualCause(admin)),
    );
}

export async function countRows({ pool }, fromClause, values) {
    const row = await queryRow(pool, `SELECT count(*)::integer FROM ${fromClause}`, values);
    return row.count;
}
