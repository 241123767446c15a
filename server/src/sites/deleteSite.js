import { queryRow, runTransaction } from '../database/query.js';
import { authorizeMember } from '../members/authorizeMember.js';
import { getSiteRoom, publishMessages } from '../realtime/messages.js';
import { lockSite } from './queries.js';

export function deleteSite({ pool }, { siteId, userId }) {
    return runTransaction(pool, async (client) => {
        await lockSite(client, siteId);
        await authorizeMember(client, { siteId, userId, permissionName: 'canDeleteSite' });
        await queryRow(client, 'DELETE FROM sites WHERE id = $1', [siteId]);
        await publishMessages(client, [
            { room: getSiteRoom(siteId), name: 'site:removed', payload: { siteId, userId } },
        ]);
    });
}
