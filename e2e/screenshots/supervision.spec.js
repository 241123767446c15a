import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { LONG_SITE_NAME } from '../support/longNames';
import { runScheduledArm } from '../support/serverState';

/** Replaces the response of the site list with `editSites(sites)`. */
function routeSites(page, editSites) {
    return page.route('**/sites', async (route) => {
        const response = await route.fetch();
        const { items } = await response.json();
        await route.fulfill({ response, json: { items: editSites(items) } });
    });
}

test('a power cut', async ({ phone, stack }) => {
    await phone.signIn('admin');
    await expect(phone.getText('1 needs attention')).toBeVisible();
    await captureScreen(phone, 'sites-problem');

    await stack.simulator.setSitePower('North Compound', false);
    await expect(phone.getText('All devices are offline')).toBeVisible();
    await captureScreen(phone, 'sites-power-cut');

    await phone.openSite('North Compound');
    await captureScreen(phone, 'control-power-cut');

    await phone.getButton('Compound gate, Offline').click();
    await captureScreen(phone, 'device-offline');
    await phone.getButton('Back').click();

    await stack.simulator.setSitePower('North Compound', true);
    await phone.getButton('Back').click();
    await phone.openTab('Events');
    await expect(phone.getText(/is back online/)).toHaveCount(4);
    await captureScreen(phone, 'events-problems');
});

test('several problems on one site', async ({ phone, stack }) => {
    await stack.simulator.reportFault('PL-1003', 'forced');
    await stack.simulator.setBattery('KB-1003', 8);
    await stack.simulator.setState('CCTV-1003', 'disarmed');
    await phone.signIn('admin');
    await expect(phone.getText('1 more problem')).toBeVisible();
    await captureScreen(phone, 'sites-several-problems');

    await phone.openSite('North Compound');
    await captureScreen(phone, 'control-several-problems');

    await phone.getButton('Plant keys has a low battery').click();
    await captureScreen(phone, 'control-problem-expanded');
});

test('a failed arm', async ({ phone, stack }) => {
    stack.simulator.setMode('CCTV-1002', 'failing');
    await runScheduledArm(stack, 'Riverside Depot');
    // Counts the running attempt as the third, which saves a minute.
    await stack.context.pool.query(
        `UPDATE devices SET automatic_arm = automatic_arm || '{"attemptCount": 3}' WHERE serial = 'CCTV-1002'`,
    );
    await phone.signIn('admin');
    await expect(phone.getText(/^Did not arm at/)).toBeVisible();
    await captureScreen(phone, 'sites-failed-arm');

    await phone.openSite('Riverside Depot');
    await captureScreen(phone, 'control-failed-arm');
});

test('a night visit', async ({ phone, page, stack }) => {
    await runScheduledArm(stack, 'Yard A');
    await phone.signInToSite('admin', 'Yard A');
    await phone.openMenuItem('Automatic re-arm');
    await captureScreen(phone, 'rearm-sheet');

    await page.getByRole('radio', { name: 'After 15 minutes' }).click();
    await phone.getButton('Disarm').click();
    await expect(phone.getButton('Extend')).toBeVisible();
    await captureScreen(phone, 'control-rearm');

    await phone.getButton('Site menu').click();
    await captureScreen(phone, 'site-menu-rearm');
});

for (const siteCount of [40, 1000]) {
    test(`${siteCount} sites`, async ({ phone, page }) => {
        await routeSites(page, (sites) => {
            const armedSite = sites.find(({ cctvState }) => cctvState === 'armed');
            const copies = Array.from({ length: siteCount - sites.length }, (_, index) => ({
                ...armedSite,
                id: crypto.randomUUID(),
                name: `Compound ${index + 1}`,
            }));
            const renameProblemSite = (site) =>
                site.problems.length > 0 ? { ...site, name: LONG_SITE_NAME } : site;
            return [...sites.map(renameProblemSite), ...copies];
        });
        await phone.signIn('admin');
        await expect(
            phone.getText(`${siteCount - 2} of ${siteCount.toLocaleString('en-GB')} sites armed`),
        ).toBeVisible();
        await captureScreen(phone, `sites-${siteCount}`);

        await page.getByRole('searchbox').fill('quarry');
        await expect(phone.getText('No matching sites')).toBeVisible();
        await captureScreen(phone, `sites-${siteCount}-no-matches`);
    });
}
