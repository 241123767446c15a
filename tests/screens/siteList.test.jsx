import { screen } from '@testing-library/react-native';
import { selectSiteGroups } from '../../store/sites/selectors';
import { typeInto } from '../support/interactions';
import { buildProblem, buildSite, buildUser, LOW_BATTERY_PROBLEM } from '../support/records';
import { renderApp } from '../support/renderApp';

const buildArmedSites = (siteCount) =>
    Array.from({ length: siteCount }, (_, index) =>
        buildSite({ name: `Yard ${index + 1}`, cctvState: 'armed' }),
    );

const getSiteNames = () => screen.getAllByText(/^Yard \d+$/).map(({ props }) => props.children);
const findSiteRow = (name) => screen.findByRole('button', { name: new RegExp(name) });

test('check 1: a new admin sees the empty state', async () => {
    await renderApp();

    expect(await screen.findByText('No sites yet – add one')).toBeOnTheScreen();
});

test('someone who cannot add sites is told to ask for an invitation', async () => {
    await renderApp({ user: buildUser({ canCreateSites: false }) });

    expect(await screen.findByText('Ask for an invitation')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Add site' })).toBeNull();
});

test('a row shows the CCTV state, the open entrances and the last event time', async () => {
    const lastEventAt = new Date(Date.now() - 4.5 * 60_000).toISOString();

    await renderApp({
        sites: [buildSite({ entranceCount: 3, openEntranceCount: 2, lastEventAt })],
    });

    expect(await findSiteRow('Yard A')).toHaveTextContent(/Disarmed.*2 entrances open.*4 min ago/);
});

test('an entrance that is not reporting is not counted as closed', async () => {
    await renderApp({ sites: [buildSite({ entranceCount: 2, closedEntranceCount: 1 })] });

    expect(await findSiteRow('Yard A')).toHaveTextContent(/1 entrance unknown/);
});

test('a single site has no summary', async () => {
    const { backend } = await renderApp({ sites: buildArmedSites(1) });

    await screen.findByText(backend.sites[0].name);

    expect(screen.queryByText(/1 of 1/)).toBeNull();
});

test('the list counts only the sites that are confirmed armed', async () => {
    const sites = buildArmedSites(40);
    sites[0].cctvState = 'unknown';
    sites[1].cctvState = 'arming';

    await renderApp({ sites });

    expect(await screen.findByText('38 of 40 sites armed')).toBeOnTheScreen();
});

test('the list puts sites with a problem first, the most urgent at the top, with the reason', async () => {
    const sites = buildArmedSites(3);
    sites[1].problems = [buildProblem(LOW_BATTERY_PROBLEM)];
    const { backend } = await renderApp({ sites });

    backend.updateSite(sites[2], { problems: [buildProblem()] });

    expect(await screen.findByText('Did not arm at 18:00')).toBeOnTheScreen();
    expect(screen.getByText('2 need attention')).toBeOnTheScreen();
    expect(getSiteNames()).toEqual(['Yard 3', 'Yard 2', 'Yard 1']);
});

test('the list has no search field while it is short', async () => {
    await renderApp({ sites: buildArmedSites(8) });

    await screen.findByText('Yard 1');
    expect(screen.queryByLabelText('Search sites')).toBeNull();
});

test('the list finds a site among 1,000 by name', async () => {
    await renderApp({ sites: buildArmedSites(1000) });

    await typeInto('Search sites', ' yard 987');

    expect(getSiteNames()).toEqual(['Yard 987']);
});

test('the list says when no site matches', async () => {
    await renderApp({ sites: buildArmedSites(9) });

    await typeInto('Search sites', 'quarry');

    expect(screen.getByText('No matching sites')).toBeOnTheScreen();
});

test('the list keeps its items when one site changes state, so that other rows do not render', async () => {
    const { backend, store } = await renderApp({ sites: buildArmedSites(3) });
    const groups = selectSiteGroups(store.getState(), '');

    backend.updateSite(backend.sites[0], { cctvState: 'disarmed' });

    await screen.findByText('2 of 3 sites armed');
    expect(selectSiteGroups(store.getState(), '')).toBe(groups);
});
