import { saveHeartbeats } from '../../src/devices/heartbeatBatch.js';
import { runOccurrence } from '../../src/schedules/runOccurrence.js';
import { changeSite } from '../../src/sites/changeSite.js';
import { createSite, pairDevice, readAlerts, readSite } from '../support/fixtures.js';

export async function createSiteWithRecorder(server, state) {
    const site = await createSite(server);
    const recorder = await pairDevice(server, site, { type: 'cctv', name: 'CCTV', state });
    return { site, recorder };
}

export function pairGate(server, site, input) {
    return pairDevice(server, site, { type: 'padlock', name: 'Gate', state: 'closed', ...input });
}

/** Runs an occurrence of `action` that is due at the current time. */
export function runScheduledAction(server, site, action) {
    return changeSite(server.context, site.id, (transaction) =>
        runOccurrence(transaction, { at: transaction.now, action }),
    );
}

/** Returns a site that its schedule armed at the current time. */
export async function createSiteInArmedHours(server) {
    const { site, recorder } = await createSiteWithRecorder(server, 'disarmed');
    await runScheduledAction(server, site, 'arm');
    await server.deviceNetwork.confirmLastCommand(recorder);
    return { site, recorder };
}

export async function createRearmingSite(server, rearmDelayMinutes = 30) {
    const fixture = await createSiteInArmedHours(server);
    await fixture.site.admin.patch(fixture.site.path, { rearmDelayMinutes });
    return fixture;
}

export async function runCctvCommand(server, { site, recorder }, action) {
    await site.admin.post(`${site.path}/cctv-commands`, { action });
    await server.deviceNetwork.confirmLastCommand(recorder);
}

/** Resolves once the heartbeat is written. */
export async function sendHeartbeat(server, device, fields) {
    await server.deviceNetwork.publish(device, 'heartbeat', { sentAt: server.getNow(), ...fields });
    await saveHeartbeats(server.context);
}

export function sendLastWill(server, device, options) {
    return server.deviceNetwork.publish(device, 'availability', 'offline', options);
}

export async function readProblemMessages(site) {
    return (await readSite(site)).problems.map(({ message }) => message);
}

export async function readAlertTypes(server, site) {
    return (await readAlerts(server, site)).map(({ type }) => type);
}

export async function countStateRequests(server, device) {
    const commands = await server.deviceNetwork.getAllCommands(device);
    return commands.filter(({ action }) => action === 'reportState').length;
}
