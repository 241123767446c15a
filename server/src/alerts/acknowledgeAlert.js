import { createNotFoundError } from '../errors.js';
import { emitToUser } from '../realtime/messages.js';
import { findAlertRecipients, findMemberAlert, saveAcknowledgement } from './queries.js';
import { serializeAlert } from './serializeAlert.js';

/** Returns the serialised alert. If it is already acknowledged, the first acknowledgement stays. */
export async function acknowledgeAlert(transaction, alertId, user) {
    const { client, site, now } = transaction;
    const storedAlert = await findMemberAlert(client, user.id, { siteId: site.id, alertId });
    if (!storedAlert) throw createNotFoundError('This alert is not on this site.');
    if (storedAlert.acknowledgedAt) return serializeAlert(storedAlert);

    const alert = { ...storedAlert, acknowledgedAt: now, acknowledgedByName: user.displayName };
    await saveAcknowledgement(client, alert);
    const payload = serializeAlert(alert);
    for (const recipient of await findAlertRecipients(client, alert)) {
        emitToUser(transaction, recipient.id, { name: 'alert:acknowledged', payload });
    }
    return payload;
}
