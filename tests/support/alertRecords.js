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
