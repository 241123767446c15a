import { queryRow } from '../database/query.js';
import { emitToSite } from '../realtime/messages.js';

/** @param message The text that members see, without the site's name. */
export async function raiseAlert(transaction, { type, message, device, recipientUserId }) {
    const { client, site, now } = transaction;
    const alert = await queryRow(
        client,
        `INSERT INTO alerts (site_id, device_id, type, message, recipient_user_id, created_at)
         VALUES ($1, $2, $3, $4, $5, $6) RETURNING *`,
        [site.id, device?.id, type, message, recipientUserId, now],
    );
    emitToSite(transaction, 'alert:new', { ...alert, siteName: site.name });
}
