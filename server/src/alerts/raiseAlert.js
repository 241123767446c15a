import { queueMails } from '../mail/mailQueue.js';
import { emitPush, emitToUser } from '../realtime/messages.js';
import { addMilliseconds, MINUTE_MS } from '../time.js';
import { getRecipientLevels } from './alertTypes.js';
import { createAlertMail } from './createAlertMail.js';
import { getPreferences } from './preferences.js';
import { findAlertRecipients, findMailedRepeat, insertAlert } from './queries.js';
import { serializeAlert } from './serializeAlert.js';

const MIN_MAIL_INTERVAL_MS = 5 * MINUTE_MS;

const acceptsMail = (user) => user.isEmailVerified && getPreferences(user).emailCopies;

/**
 * Stores an alert. Every recipient gets `alert:new`, and those subscribed to its `type` also get
 * `alert:push` and a mail.
 * @param alertInput Its `message` is the text that members see, without the site's name. Its `kind`
 * tells apart the conditions of one `type`.
 */
export async function raiseAlert(transaction, alertInput) {
    const { type, kind = type, message, device, recipientUserId } = alertInput;
    const { client, site, now } = transaction;
    const fields = {
        siteId: site.id,
        deviceId: device?.id,
        type,
        kind,
        message,
        recipientUserId,
        recipientLevels: getRecipientLevels(type),
        createdAt: now,
    };
    const [recipients, mailedRepeat] = await Promise.all([
        findAlertRecipients(client, fields),
        findMailedRepeat(client, fields, addMilliseconds(now, -MIN_MAIL_INTERVAL_MS)),
    ]);
    const subscribers = recipients.filter((user) => getPreferences(user)[type]);
    const mailRecipients = mailedRepeat ? [] : subscribers.filter(acceptsMail);
    const mails = mailRecipients.map((user) => createAlertMail(fields, site, user));

    const [alert] = await Promise.all([
        insertAlert(client, { ...fields, isMailed: mails.length > 0 }),
        queueMails(client, mails),
    ]);
    const payload = serializeAlert(alert, site.name);
    recipients.forEach(({ id }) => emitToUser(transaction, id, { name: 'alert:new', payload }));
    subscribers.forEach(({ id }) => emitPush(transaction, id, payload));
}
