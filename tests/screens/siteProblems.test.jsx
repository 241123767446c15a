import { screen, waitFor } from '@testing-library/react-native';
import { selectSiteGroups } from '../../store/sites/selectors';
import { ApiRefusal } from '../support/fakeApi';
import { press, typeInto } from '../support/interactions';
import {
    buildDevice,
    buildEvent,
    buildProblem,
    buildRecorder,
    buildSite,
} from '../support/records';
import { renderApp } from '../support/renderApp';

const LOW_BATTERY = {
    kind: 'lowBattery',
    priority: 10,
    message: 'Main gate has a low battery',
    remedy: null,
};
const REARM_AT = '2027-01-11T23:40:00Z';

const buildArmedSites = (siteCount) =>
    Array.from({ length: siteCount }, (_, index) =>
        buildSite({ name: `Yard ${index + 1}`, cctvState: 'armed' }),
    );

const getSiteNames = () => screen.getAllByText(/^Yard \d+$/).map(({ props }) => props.children);

async function openControl(siteFields, { deviceFields = [], handlers } = {}) {
    const site = buildSite(siteFields);
    const devices = [
        buildRecorder(site),
        ...deviceFields.map((fields) => buildDevice(site, fields)),
    ];
    const app = await renderApp({ path: `/sites/${site.id}`, sites: [site], devices, handlers });
    return { ...app, site };
}

describe('the site list', () => {
    test('counts only the sites that are confirmed armed', async () => {
        const sites = buildArmedSites(40);
        sites[0].cctvState = 'unknown';
        sites[1].cctvState = 'arming';

        await renderApp({ sites });

        expect(await screen.findByText('38 of 40 sites armed')).toBeOnTheScreen();
    });

    test('puts sites with a problem first, the most urgent at the top, with the reason', async () => {
        const sites = buildArmedSites(3);
        sites[1].problems = [buildProblem(LOW_BATTERY)];
        const { backend } = await renderApp({ sites });

        backend.updateSite(sites[2], { problems: [buildProblem()] });

        expect(await screen.findByText('Did not arm at 18:00')).toBeOnTheScreen();
        expect(screen.getByText('2 need attention')).toBeOnTheScreen();
        expect(getSiteNames()).toEqual(['Yard 3', 'Yard 2', 'Yard 1']);
    });

    test('has no search field while it is short', async () => {
        await renderApp({ sites: buildArmedSites(8) });

        await screen.findByText('Yard 1');
        expect(screen.queryByLabelText('Search sites')).toBeNull();
    });

    test('finds a site among 1,000 by name', async () => {
        await renderApp({ sites: buildArmedSites(1000) });

        await typeInto('Search sites', ' yard 987');

        expect(getSiteNames()).toEqual(['Yard 987']);
    });

    test('says when no site matches', async () => {
        await renderApp({ sites: buildArmedSites(9) });

        await typeInto('Search sites', 'quarry');

        expect(screen.getByText('No matching sites')).toBeOnTheScreen();
    });

    test('keeps its items when one site changes state, so that other rows do not render', async () => {
        const { backend, store } = await renderApp({ sites: buildArmedSites(3) });
        const groups = selectSiteGroups(store.getState(), '');

        backend.updateSite(backend.sites[0], { cctvState: 'disarmed' });

        await screen.findByText('2 of 3 sites armed');
        expect(selectSiteGroups(store.getState(), '')).toBe(groups);
    });
});

describe('Control', () => {
    test('repeats the reason, and its remedy arms the site', async () => {
        await openControl({ problems: [buildProblem()] });
        expect(await screen.findByText('Did not arm at 18:00')).toBeOnTheScreen();

        await press('Arm now');

        expect(await screen.findByRole('heading', { name: 'Armed' })).toBeOnTheScreen();
    });

    test('offers neither Arm now nor Extend to a member who may not arm', async () => {
        await openControl({ level: 'user', problems: [buildProblem()], rearmAt: REARM_AT });

        await screen.findByText('Re-arms at 23:40');
        expect(screen.queryByRole('button', { name: /Arm now|Extend/ })).toBeNull();
    });

    test('links the problem of a device to that device', async () => {
        const { backend, site } = await openControl({}, { deviceFields: [{}] });
        backend.updateSite(site, {
            problems: [buildProblem({ ...LOW_BATTERY, deviceId: backend.devices[1].id })],
        });

        await press('View device');

        expect(await screen.findByText('Last seen')).toBeOnTheScreen();
    });

    test('shows the last state of an offline recorder, with its age', async () => {
        const { backend, site } = await openControl({ cctvState: 'armed' });
        await screen.findByRole('heading', { name: 'Armed' });

        backend.updateDevice(backend.devices[0], { isOffline: true });
        backend.updateSite(site, { cctvState: 'unknown' });

        expect(await screen.findByText('Armed when last seen, just now')).toBeOnTheScreen();
    });

    test('names the open entrances, and keeps Arm one tap', async () => {
        const deviceFields = [
            { state: 'open' },
            { state: 'open', type: 'contactSensor', name: 'Side gate' },
            { state: 'open', type: 'keybox', name: 'Key box' },
        ];
        await openControl({}, { deviceFields });
        expect(await screen.findByText('Main gate and Side gate are open')).toBeOnTheScreen();

        await press('Arm');

        expect(await screen.findByRole('heading', { name: 'Armed' })).toBeOnTheScreen();
    });

    test('shows the later re-arm time after Extend', async () => {
        const { backend, site } = await openControl({ rearmAt: REARM_AT });
        backend.handlers.extendRearm = () => {
            backend.updateSite(site, { rearmAt: '2027-01-12T00:10:00Z' });
        };

        await press('Extend');

        expect(await screen.findByText('Re-arms at 00:10')).toBeOnTheScreen();
    });

    test('shows why an extension was refused', async () => {
        const message = 'This site is not waiting to re-arm.';
        function extendRearm() {
            throw new ApiRefusal(409, { errorCode: 'conflict', message });
        }
        await openControl({ rearmAt: REARM_AT }, { handlers: { extendRearm } });

        await press('Extend');

        expect(await screen.findByText(message)).toBeOnTheScreen();
    });

    test('lets a manager turn on automatic re-arm from the site menu', async () => {
        const { site } = await openControl({ level: 'manager' });
        await press('Site menu');
        await press(/Automatic re-arm/);

        await press('After 1 hour', 'radio');

        await waitFor(() => expect(site.rearmDelayMinutes).toBe(60));
        expect(await screen.findByText('Automatic re-arm: after 1 hour')).toBeOnTheScreen();
    });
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
