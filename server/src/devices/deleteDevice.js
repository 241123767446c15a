import { settleCommand } from '../commands/settleCommand.js';
import { queryRow, queryRows } from '../database/query.js';
import { appendEvent } from '../events/appendEvent.js';
import { emitMembershipChanged, emitToSite } from '../realtime/messages.js';

/** The device's rules, codes and commands are deleted by cascade. Its events remain. */
export async function deleteDevice(transaction, device, cause) {
    const { client, site, devices } = transaction;
    if (device.pendingCommand) {
        settleCommand(transaction, device.pendingCommand, {
            status: 'failed',
            errorMessage: 'The device was deleted.',
        });
    }
    await queryRow(client, 'DELETE FROM devices WHERE id = $1', [device.id]);
    devices.splice(devices.indexOf(device), 1);

    const changedMemberships = await queryRows(
        client,
        `UPDATE memberships SET lock_ids = array_remove(lock_ids, $2)
         WHERE site_id = $1 AND $2 = ANY (lock_ids) RETURNING user_id`,
        [site.id, device.id],
    );
    changedMemberships.forEach(({ userId }) => emitMembershipChanged(transaction, userId));

    appendEvent(transaction, { kind: 'deviceDeleted', device, cause });
    emitToSite(transaction, 'device:removed', {
        siteId: site.id,
        deviceId: device.id,
        stateVersion: site.stateVersion,
    });
}
