import { createApiClient } from './apiClient.js';
import { insertAdmin, insertSite } from './records.js';
import { startSystem } from './system.js';
import { waitForCondition } from './waitForCondition.js';

/** Starts a system with one secure site and its devices, and no server, for one test. */
export async function startSiteFixture(testContext) {
    const system = await startSystem();
    testContext.after(system.stop);
    const admin = await insertAdmin(system.context);
    const site = await insertSite(system.context, admin, [
        { type: 'cctv' },
        { type: 'padlock' },
        { type: 'floodSensor' },
    ]);
    const [recorder, lock, floodSensor] = site.devices;

    function waitForState(instance, device, expectedState) {
        const api = createApiClient(instance, admin);
        return waitForCondition(
            async () => (await api.get(device.path)).body.state === expectedState,
        );
    }

    const fleet = await system.connectFleet();
    return { system, admin, site, recorder, lock, floodSensor, fleet, waitForState };
}
