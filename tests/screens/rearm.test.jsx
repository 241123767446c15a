import { screen, waitFor } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { press } from '../support/interactions';
import { openControl } from '../support/openControl';

const REARM_AT = '2027-01-11T23:40:00Z';

test('a manager turns on automatic re-arm from the site menu', async () => {
    const { site } = await openControl({ level: 'manager' });
    await press('Site menu');
    await press(/Automatic re-arm/);

    await press('After 1 hour', 'radio');

    await waitFor(() => expect(site.rearmDelayMinutes).toBe(60));
    expect(await screen.findByText('Automatic re-arm: after 1 hour')).toBeOnTheScreen();
});

test('Extend shows the later re-arm time', async () => {
    const { backend, site } = await openControl({ rearmAt: REARM_AT });
    backend.handlers.extendRearm = () => {
        backend.updateSite(site, { rearmAt: '2027-01-12T00:10:00Z' });
    };

    await press('Extend');

    expect(await screen.findByText('Re-arms at 00:10')).toBeOnTheScreen();
});

test("a refused extension shows the server's message", async () => {
    const message = 'This site is not waiting to re-arm.';
    const extendRearm = createRefusalHandler(409, { errorCode: 'conflict', message });
    await openControl({ rearmAt: REARM_AT }, { handlers: { extendRearm } });

    await press('Extend');

    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('a member who may not arm is not offered Extend', async () => {
    await openControl({ level: 'user', rearmAt: REARM_AT });

    await screen.findByText('Re-arms at 23:40');

    expect(screen.queryByRole('button', { name: /Extend/ })).toBeNull();
});
