import { getCameraKey } from './applyCameraInput.js';
import { createStreamError } from './errors.js';
import { startRelay } from './startRelay.js';
import { streamCamera } from './streamCamera.js';

export const MAX_RELAY_COUNT = 16;

/** Holds this server instance's relays, one for each camera that is being watched. */
export function createRelayPool(context) {
    const relayByCameraKey = new Map();

    function startSiteRelay(site, cameraKey) {
        if (relayByCameraKey.size >= MAX_RELAY_COUNT) throw createStreamError('relayLimit');
        const relay = startRelay({
            streamFragments: (options) => streamCamera(context, site, options),
            onStop(error) {
                relayByCameraKey.delete(cameraKey);
                if (!error) return;
                context.logger.warn(
                    { siteId: site.id, reason: error.reason ?? error.code },
                    'Relay failed',
                );
            },
        });
        relayByCameraKey.set(cameraKey, relay);
        return relay;
    }

    return {
        getRelay(site) {
            const cameraKey = getCameraKey(site);
            return relayByCameraKey.get(cameraKey) ?? startSiteRelay(site, cameraKey);
        },
        stop: () => relayByCameraKey.forEach((relay) => relay.stop()),
    };
}
