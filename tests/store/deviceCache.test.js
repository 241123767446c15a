import {
    devicesLoaded,
    devicesRequested,
    devicesSlice,
    getCacheableDevices,
} from '../../store/devices/slice';
import { buildDevice, buildSite } from '../support/records';

const MAX_DEVICES_PER_SITE = 200;

function createLoadActions(site) {
    const devices = Array.from({ length: MAX_DEVICES_PER_SITE }, () => buildDevice(site));
    return [devicesRequested(site.id), devicesLoaded({ siteId: site.id, devices })];
}

test('past 2,000 devices the least recently requested site is left out of the cache', () => {
    const sites = Array.from({ length: 11 }, () => buildSite());
    const actions = [...sites.flatMap(createLoadActions), devicesRequested(sites[0].id)];

    const { bySiteId } = actions.reduce(devicesSlice.reducer, undefined);

    const expectedIds = [...sites.slice(2), sites[0]].map(({ id }) => id);
    expect(Object.keys(getCacheableDevices(bySiteId))).toEqual(expectedIds);
});
