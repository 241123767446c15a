import { openVideoStream } from '../../test/support/videoStream.js';
import { createApiClient } from '../support/apiClient.js';
import { insertAdmin } from '../support/records.js';

/** Starts the production entry with loopback cameras allowed, and signs an admin in to it. */
export async function startVideoInstance(system) {
    const instance = await system.startInstance({ RTSP_ALLOWED_NETWORKS: '127.0.0.1/32' });
    const api = createApiClient(instance, await insertAdmin(system.context));

    async function createSite(camera) {
        const { status, body } = await api.post('/sites', {
            name: 'Yard A',
            timeZone: 'UTC',
            ...camera,
        });
        if (status !== 201) throw new Error(`POST /sites answered ${status}: ${body.message}`);
        return body;
    }

    /** Makes the three requests of the app and its player: token, page and stream. */
    async function watchSite(site) {
        const { body } = await api.post(`/sites/${site.id}/live-view-tokens`);
        await (await fetch(body.url)).text();
        return openVideoStream(body.url);
    }

    return { ...instance, createSite, watchSite };
}
