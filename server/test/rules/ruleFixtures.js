import { createSite, getCreatedRecord, pairDevice } from '../support/fixtures.js';

/** Returns a site with a closed `padlock` and an armed `recorder`. */
export async function createArmedSite(server) {
    const site = await createSite(server);
    const padlock = await pairDevice(server, site, { type: 'padlock', state: 'closed' });
    const recorder = await pairDevice(server, site, { type: 'cctv', state: 'armed' });
    return { ...site, padlock, recorder, rulesPath: `${site.path}/rules` };
}

/** Without `fields`, the rule is "padlock open → disarm". */
export function postRule(site, fields) {
    return site.admin.post(site.rulesPath, {
        triggerDeviceId: site.padlock.id,
        triggerEvent: 'open',
        targetDeviceId: site.recorder.id,
        action: 'disarm',
        ...fields,
    });
}

export async function createRule(site, fields) {
    const rule = getCreatedRecord(await postRule(site, fields));
    return { ...rule, path: `${site.rulesPath}/${rule.id}` };
}

export async function readRules(site) {
    return (await site.admin.get(site.rulesPath)).body.items;
}
