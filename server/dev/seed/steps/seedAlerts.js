import { acknowledgeAlert } from '../../../src/alerts/acknowledgeAlert.js';
import { getRecipientLevels } from '../../../src/alerts/alertTypes.js';
import { insertAlert } from '../../../src/alerts/queries.js';
import { changeSite } from '../../../src/sites/changeSite.js';
import { addMilliseconds, HOUR_MS, MINUTE_MS } from '../../../src/time.js';

const RESPONSE_TIME_MS = 4 * MINUTE_MS;

// Oldest first. They are inserted directly, so that seeding queues no mail.
const PAST_ALERTS = [
    {
        siteName: 'Riverside Depot',
        deviceName: 'River wall',
        type: 'flood',
        message: 'Water detected at River wall',
        ageHours: 101,
        loginKey: 'manager',
    },
    {
        siteName: 'Yard A',
        deviceName: 'Side gate',
        type: 'entranceOpened',
        message: 'Side gate opened',
        ageHours: 78,
        loginKey: 'keyholder',
    },
];

function seedAlert(
    { context, users, sites },
    { siteName, deviceName, ageHours, loginKey, ...fields },
) {
    const site = sites[siteName];
    const createdAt = addMilliseconds(context.getNow(), -ageHours * HOUR_MS);
    const getNow = () => addMilliseconds(createdAt, RESPONSE_TIME_MS);
    return changeSite({ ...context, getNow }, site.id, async (transaction) => {
        const alert = await insertAlert(transaction.client, {
            ...fields,
            kind: fields.type,
            siteId: site.id,
            deviceId: site.devices[deviceName].id,
            recipientLevels: getRecipientLevels(fields.type),
            isMailed: false,
            createdAt,
        });
        await acknowledgeAlert(transaction, alert.id, users[loginKey]);
    });
}

export async function seedAlerts(seed) {
    for (const pastAlert of PAST_ALERTS) await seedAlert(seed, pastAlert);
}
