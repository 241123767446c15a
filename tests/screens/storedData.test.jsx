import { Buffer } from 'node:buffer';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen } from '@testing-library/react-native';
import { sitesLoaded } from '../../store/sites/slice';
import { startFakeBackend } from '../support/fakeBackend';
import { changeAppState, press } from '../support/interactions';
import { buildProblem, buildSite } from '../support/records';
import { launchApp, renderApp } from '../support/renderApp';
// What an installed app holds. When a version changes, add a file and leave this one as it is.
import storedDataV1 from '../support/storedDataV1.json';

const [SITE_ID] = storedDataV1.sites.ids;
const MAX_ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/** Writes each slice as redux-persist does: a row of JSON whose values are JSON. */
async function storeSlices(slices) {
    for (const [key, slice] of Object.entries(slices)) {
        const entries = Object.entries(slice).map(([name, value]) => [name, JSON.stringify(value)]);
        await AsyncStorage.setItem(`persist:${key}`, JSON.stringify(Object.fromEntries(entries)));
    }
}

async function launchOffline(path) {
    const backend = await startFakeBackend({});
    backend.realtime.setReachable(false);
    return launchApp(backend, { path });
}

test.each([
    ['sites', '/', 'button', /Yard A/],
    ['devices', `/sites/${SITE_ID}`, 'button', 'Main gate, Open'],
    ['events', '/events', 'listitem', /Main gate opened/],
])('the %s of version 1 open without a connection', async (description, path, role, name) => {
    await storeSlices(storedDataV1);

    await launchOffline(path);

    expect(await screen.findByRole(role, { name })).toBeOnTheScreen();
});

test('a stored arming state opens as Unknown', async () => {
    const site = { ...storedDataV1.sites.byId[SITE_ID], cctvState: 'arming' };
    await storeSlices({
        ...storedDataV1,
        sites: { ...storedDataV1.sites, byId: { [SITE_ID]: site } },
    });

    await launchOffline('/');

    expect(await screen.findByRole('button', { name: /Yard A/ })).toHaveTextContent(/Unknown/);
});

test('a cache of another version is discarded', async () => {
    await storeSlices({
        ...storedDataV1,
        sites: { ...storedDataV1.sites, _persist: { version: 0 } },
    });

    await launchOffline('/');

    await screen.findByText('Your sites');
    expect(screen.queryByText('Yard A')).toBeNull();
});

test('an unreadable cache keeps the session', async () => {
    await storeSlices(storedDataV1);
    await AsyncStorage.setItem('persist:sites', '{"ids":');

    await launchOffline('/');

    expect(await screen.findByText('Your sites')).toBeOnTheScreen();
});

test("signing in does not show the previous user's sites", async () => {
    await storeSlices({ sites: storedDataV1.sites });
    await launchOffline('/');

    await press('Sign in');

    await screen.findByText('Your sites');
    expect(screen.queryByText('Yard A')).toBeNull();
});

test('leaving the foreground writes the cache at once', async () => {
    const site = buildSite();
    const { store } = await renderApp({ sites: [site] });
    store.dispatch(sitesLoaded([{ ...site, name: 'Renamed yard' }]));

    changeAppState('background');

    expect(AsyncStorage.setItem).toHaveBeenCalledWith(
        'persist:sites',
        expect.stringContaining('Renamed yard'),
    );
});

test("1,000 sites with a problem each fit Android's limit for a row", async () => {
    const sites = Array.from({ length: 1000 }, () =>
        buildSite({ name: 'x'.repeat(60), problems: [buildProblem()] }),
    );
    const { quitApp } = await renderApp({ sites });

    await quitApp();

    const row = await AsyncStorage.getItem('persist:sites');
    expect(row).toContain(sites.at(-1).id);
    expect(Buffer.byteLength(row)).toBeLessThan(MAX_ANDROID_ROW_BYTES);
});
