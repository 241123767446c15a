import { screen } from '@testing-library/react-native';
import { press } from '../support/interactions';
import { openControl } from '../support/openControl';
import {
    buildEvent,
    buildProblem,
    buildRecorder,
    buildSite,
    LOW_BATTERY_PROBLEM,
} from '../support/records';
import { renderApp } from '../support/renderApp';

test('Control shows the reason of a problem', async () => {
    await openControl({ problems: [buildProblem()] });

    expect(await screen.findByText('Did not arm at 18:00')).toBeOnTheScreen();
});

test('the remedy of a failed arming arms the site', async () => {
    await openControl({ problems: [buildProblem()] });

    await press('Arm now');

    expect(await screen.findByRole('heading', { name: 'Armed' })).toBeOnTheScreen();
});

test('a member who may not arm is not offered Arm now', async () => {
    await openControl({ level: 'user', problems: [buildProblem()] });

    await screen.findByText('Did not arm at 18:00');

    expect(screen.queryByRole('button', { name: /Arm now/ })).toBeNull();
});

test('the problem of a device links to that device', async () => {
    const { backend, site } = await openControl({}, { deviceFields: [{}] });
    backend.updateSite(site, {
        problems: [buildProblem({ ...LOW_BATTERY_PROBLEM, deviceId: backend.devices[1].id })],
    });

    await press('View device');

    expect(await screen.findByText('Last seen')).toBeOnTheScreen();
});

test('the feed records a problem and its end', async () => {
    const site = buildSite();
    const details = { problemKind: 'offline', message: 'CCTV is offline' };
    const events = ['problemRaised', 'problemCleared'].map((kind) =>
        buildEvent(buildRecorder(site), { kind, details }),
    );

    await renderApp({ path: '/events', sites: [site], events });

    const [cleared, raised] = await screen.findAllByRole('listitem');
    expect(cleared).toHaveTextContent(/CCTV is back online/);
    expect(raised).toHaveTextContent(/CCTV is offline/);
});
