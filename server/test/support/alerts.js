import { raiseAlert } from '../../src/alerts/raiseAlert.js';
import { changeSite } from '../../src/sites/changeSite.js';

export const PREFERENCES_PATH = '/me/notification-preferences';

/** Raises an alert, and returns it with the `path` of its acknowledgement. */
export async function createAlert(server, site, fields) {
    await changeSite(server.context, site.id, (transaction) =>
        raiseAlert(transaction, { type: 'flood', message: 'Water detected', ...fields }),
    );
    const { rows } = await server.context.pool.query(
        'SELECT id FROM alerts ORDER BY sequence_number DESC LIMIT 1',
    );
    return { id: rows[0].id, path: `${site.path}/alerts/${rows[0].id}/acknowledgement` };
}

export async function readAlertList(user) {
    return (await user.get('/alerts')).body;
}
