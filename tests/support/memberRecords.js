import { randomUUID } from 'node:crypto';
import openApi from '../../server/openapi.json';

export const PREFERENCE_NAMES = Object.keys(
    openApi.components.schemas.NotificationPreferences.properties,
);

export function buildPreferences() {
    return Object.fromEntries(PREFERENCE_NAMES.map((name) => [name, true]));
}

export function buildAlert(site, fields) {
    return {
        id: randomUUID(),
        siteId: site.id,
        siteName: site.name,
        deviceId: null,
        type: 'flood',
        message: 'Water detected at Pump room',
        createdAt: new Date().toISOString(),
        acknowledgedAt: null,
        acknowledgedByName: null,
        ...fields,
    };
}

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
