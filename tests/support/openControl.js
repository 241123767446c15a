import { buildDevice, buildRecorder, buildSite } from './records';
import { renderApp } from './renderApp';

/** Opens Control of a site whose devices are a recorder, then one for each of `deviceFields`. */
export async function openControl(siteFields, { deviceFields = [], handlers } = {}) {
    const site = buildSite(siteFields);
    const path = `/sites/${site.id}`;
    const devices = [
        buildRecorder(site),
        ...deviceFields.map((fields) => buildDevice(site, fields)),
    ];
    const app = await renderApp({ path, sites: [site], devices, handlers });
    return { ...app, site, path };
}
