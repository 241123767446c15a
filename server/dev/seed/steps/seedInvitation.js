import { saveInvitation } from '../../../src/invitations/queries.js';
import { changeSite } from '../../../src/sites/changeSite.js';
import { addMilliseconds, DAY_MS } from '../../../src/time.js';

export function seedInvitation({ context, users, sites }) {
    const site = sites['Yard A'];
    return changeSite(context, site.id, (transaction) =>
        saveInvitation(transaction, {
            email: 'sam.reid@example.com',
            level: 'user',
            canArm: false,
            lockIds: [site.devices['Key box'].id],
            invitedBy: users.admin.id,
            expiresAt: addMilliseconds(transaction.now, 5 * DAY_MS),
        }),
    );
}
