import { buildInvitation, buildMember } from './memberRecords';
import { buildDevice, buildSite, buildUser } from './records';
import { renderApp } from './renderApp';

/** Opens Users as a member at `level`, on a site that also has Tom and one invitation. */
export async function openUsers({ level = 'admin', tomFields, handlers } = {}) {
    const user = buildUser();
    const site = buildSite({ level });
    const gate = buildDevice(site);
    const tom = buildMember(site, tomFields);
    const members = [
        buildMember(site, { userId: user.id, displayName: user.displayName, level }),
        tom,
    ];
    const invitations = [buildInvitation(site)];
    const app = await renderApp({
        path: `/sites/${site.id}/users`,
        user,
        sites: [site],
        devices: [gate, buildDevice(site, { type: 'keybox', name: 'Key box' })],
        handlers: {
            listMembers: () => ({ items: members }),
            updateMember: ({ body }) => Object.assign(tom, body),
            removeMember: () => void members.pop(),
            listInvitations: () => ({ items: invitations }),
            createInvitation: ({ body }) => buildInvitation(site, body),
            resendInvitation: () => invitations[0],
            cancelInvitation: () => void invitations.pop(),
            ...handlers,
        },
    });
    return { ...app, site, gate, tom };
}
