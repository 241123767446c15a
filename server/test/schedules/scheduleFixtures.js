import { createSite, getCreatedRecord, pairDevice, readSite } from '../support/fixtures.js';

const ALL_WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export const MONDAY_ARM = { weekdays: [1], time: '18:00', action: 'arm' };
export const DAILY_ARM = { weekdays: ALL_WEEKDAYS, time: '18:00', action: 'arm' };
export const DAILY_DISARM = { weekdays: ALL_WEEKDAYS, time: '07:00', action: 'disarm' };

/** Returns a site with a disarmed `recorder` and its `entries`, each of which has an API `path`. */
export async function createScheduledSite(server, ...inputs) {
    const site = await createSite(server);
    const recorder = await pairDevice(server, site, { type: 'cctv', state: 'disarmed' });
    const entriesPath = `${site.path}/schedule-entries`;
    const entries = [];
    for (const input of inputs) {
        const { items } = getCreatedRecord(await site.admin.post(entriesPath, input));
        entries.push(...items.map((entry) => ({ ...entry, path: `${entriesPath}/${entry.id}` })));
    }
    const overridesPath = `${site.path}/schedule-overrides`;
    return { ...site, recorder, entries, entriesPath, overridesPath };
}

export async function readNextEvent(site) {
    return (await readSite(site)).nextEvent;
}

export async function readOverrides(site) {
    return (await site.admin.get(site.overridesPath)).body.items;
}

export async function amendNextEvent(site, changes, member = site.admin) {
    const { originalAt } = await readNextEvent(site);
    return member.post(site.overridesPath, { originalAt, ...changes });
}

/** Runs the due tasks at `instant`, confirms the recorder's new commands and returns their actions. */
export async function runScheduleAt(server, { recorder }, instant) {
    const { deviceNetwork } = server;
    const previousCount = (await deviceNetwork.getActions(recorder)).length;
    server.setTime(instant);
    await server.runDueTasks();
    const actions = (await deviceNetwork.getActions(recorder)).slice(previousCount);
    if (actions.length > 0) await deviceNetwork.confirmLastCommand(recorder);
    return actions;
}
