import { screen } from '@testing-library/react-native';
import { buildDevice, buildEvent, buildSite } from './records';
import { renderApp } from './renderApp';

export function createFeedScenario() {
    const sites = [buildSite(), buildSite({ name: 'Depot' })];
    const devices = [
        buildDevice(sites[0]),
        buildDevice(sites[0], { name: 'Rear gate' }),
        buildDevice(sites[1], { name: 'Lorry gate' }),
    ];
    return { path: '/events', sites, devices };
}

export async function openEvents(
    createEvents = (devices) => devices.map((device) => buildEvent(device)),
) {
    const scenario = createFeedScenario();
    const app = await renderApp({ ...scenario, events: createEvents(scenario.devices) });
    await screen.findAllByRole('listitem');
    return { ...app, mainGate: scenario.devices[0] };
}

export const getEventTitles = () =>
    screen.getAllByText(/gate (opened|closed)$/).map((title) => title.props.children);

export const buildOpeningEvent = (device, fields) =>
    buildEvent(device, { details: { state: 'open' }, ...fields });
