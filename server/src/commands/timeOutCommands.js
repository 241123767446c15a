import { queryRows } from '../database/query.js';
import { getDevice } from '../devices/siteDevices.js';
import { changeEachSite } from '../sites/changeEachSite.js';
import { requestState } from './sendCommand.js';
import { settleCommand } from './settleCommand.js';

async function timeOutSiteCommands(transaction) {
    const commands = await queryRows(
        transaction.client,
        "SELECT * FROM commands WHERE site_id = $1 AND status = 'sent' AND deadline_at <= $2",
        [transaction.site.id, transaction.now],
    );
    for (const command of commands) {
        await settleCommand(transaction, command, { status: 'timeout' });
        requestState(transaction, getDevice(transaction.devices, command.deviceId));
    }
}

export async function timeOutCommands(context) {
    const rows = await queryRows(
        context.pool,
        "SELECT DISTINCT site_id FROM commands WHERE status = 'sent' AND deadline_at <= $1",
        [context.getNow()],
    );
    await changeEachSite(
        context,
        rows.map((row) => row.siteId),
        timeOutSiteCommands,
    );
}
