import { randomUUID } from 'node:crypto';

const buildAccess = (site) => ({
    id: randomUUID(),
    siteId: site.id,
    level: 'user',
    canArm: false,
    lockIds: [],
});

export function buildMember(site, fields) {
    return {
        ...buildAccess(site),
        userId: randomUUID(),
        displayName: 'Tom Okafor',
        email: 'tom@example.com',
        activeCodeCount: 0,
        pendingInvitationCount: 0,
        ...fields,
    };
}

export function buildInvitation(site, fields) {
    return {
        ...buildAccess(site),
        email: 'sam@example.com',
        status: 'pending',
        expiresAt: '2027-01-18T12:00:00.000Z',
        ...fields,
    };
}
