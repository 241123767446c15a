import { finished } from 'node:stream';
import { getCameraKey } from './applyCameraInput.js';
import { authorizeGrant } from './authorizeGrant.js';

const ACCESS_MESSAGE_NAMES = [
    'membership:removed',
    'session:ended',
    'site:removed',
    'camera:changed',
];

/** Ends a viewer's video when their access ends or the site's camera settings change. */
export function createAccessMonitor(context) {
    const viewers = new Set();

    async function checkViewer({ grant, site, output }) {
        try {
            const currentSite = await authorizeGrant(context, grant);
            if (getCameraKey(currentSite) !== getCameraKey(site)) output.destroy();
        } catch (error) {
            context.logger.info({ siteId: site.id, err: error }, 'Live view access ended');
            output.destroy();
        }
    }

    /** @param viewer `{ grant, site, output }`, where `site` came from `authorizeGrant`. */
    function watchViewer(viewer) {
        viewers.add(viewer);
        finished(viewer.output, () => viewers.delete(viewer));
        // A message can have arrived between the authorisation and this call.
        checkViewer(viewer);
    }

    function handleMessage({ name, payload }) {
        if (!ACCESS_MESSAGE_NAMES.includes(name)) return;
        for (const viewer of viewers) {
            const { siteId, sessionId } = viewer.grant;
            if (siteId === payload.siteId || sessionId === payload.sessionId) checkViewer(viewer);
        }
    }

    return {
        watchViewer,
        handleMessage,
        checkAllViewers: () => viewers.forEach(checkViewer),
        stop: () => viewers.forEach(({ output }) => output.destroy()),
    };
}
