import { createAlert } from '../support/alerts.js';
import { addMember, getCreatedRecord, pairDevice, readSite } from '../support/fixtures.js';
import { createInvitation } from '../support/invitations.js';
import { createAccessCode } from '../support/members.js';

// Each factory takes `(server, site)`, and returns a record of that site with an `id`.

export const RULE_FIELDS = { triggerEvent: 'open', action: 'disarm' };

export const createLock = (server, site) => pairDevice(server, site, { type: 'padlock' });
export const createRecorder = (server, site) => pairDevice(server, site, { type: 'cctv' });

async function createRule(server, site) {
    const response = await site.admin.post(`${site.path}/rules`, {
        ...RULE_FIELDS,
        triggerDeviceId: (await createLock(server, site)).id,
        targetDeviceId: (await createRecorder(server, site)).id,
    });
    return getCreatedRecord(response);
}

export async function createScheduleEntry(server, site) {
    const response = await site.admin.post(`${site.path}/schedule-entries`, {
        weekdays: [1],
        time: '18:00',
        action: 'arm',
    });
    return getCreatedRecord(response).items[0];
}

async function createScheduleOverride(server, site) {
    await createScheduleEntry(server, site);
    const { originalAt } = (await readSite(site)).nextEvent;
    const body = { originalAt, skipped: true };
    return getCreatedRecord(await site.admin.post(`${site.path}/schedule-overrides`, body));
}

export const FACTORY_BY_PATH_PARAMETER = {
    accessCodeId: (server, site) => createAccessCode(server, site, site.admin),
    alertId: createAlert,
    deviceId: createLock,
    entryId: createScheduleEntry,
    invitationId: (server, site) => createInvitation(site),
    memberId: async (server, site) => ({
        id: (await addMember(server, site, { level: 'user' })).membershipId,
    }),
    overrideId: createScheduleOverride,
    ruleId: createRule,
};
