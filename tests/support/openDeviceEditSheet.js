import { screen } from '@testing-library/react-native';
import { press } from './interactions';
import { buildDevice, buildSite } from './records';
import { renderApp } from './renderApp';

/** Opens a sheet on a device of Yard A. The member also has `otherSite`, Yard B. */
export async function openDeviceEditSheet() {
    const site = buildSite();
    const otherSite = buildSite({ name: 'Yard B' });
    const gate = buildDevice(site);
    const path = `/sites/${site.id}/devices/${gate.id}`;
    const app = await renderApp({ path, sites: [site, otherSite], devices: [gate] });
    await press('Edit device');
    await screen.findByLabelText('Name');
    return { ...app, otherSite };
}
