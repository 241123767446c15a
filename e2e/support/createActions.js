import { expect } from '@playwright/test';
import { createLocators } from './createLocators';

// The server's 30 s, and time for the result to reach the page.
const COMMAND_TIMEOUT_WAIT_MS = 40_000;

/** Returns the steps that a user takes on any screen of `page`. */
export function createActions(page, stack) {
    const { getButton, getHeading, getRow, getText } = createLocators(page);

    /** Opens the Site list with a stored session, and returns `{ token, user }`. */
    async function signIn(loginKey) {
        const session = await stack.signIn(loginKey);
        const storedSession = JSON.stringify({
            token: JSON.stringify(session.token),
            user: JSON.stringify(session.user),
        });
        await page.addInitScript((value) => {
            if (window === window.top) localStorage['persist:session'] ??= value;
        }, storedSession);
        await page.goto('/');
        await expect(getHeading('Your sites')).toBeVisible();
        return session;
    }

    /** Presses Sign in, and returns the provider's page. */
    async function openProvider() {
        await page.goto('/');
        const popupOpened = page.waitForEvent('popup');
        await getButton('Sign in').click();
        return popupOpened;
    }

    async function openSite(siteName) {
        await getRow(siteName).click();
        await expect(getButton('Site menu')).toBeVisible();
    }

    async function signInToSite(loginKey, siteName) {
        const session = await signIn(loginKey);
        await openSite(siteName);
        return session;
    }

    async function openMenuItem(title) {
        await getButton('Site menu').click();
        await page.getByRole('dialog').getByRole('button', { name: title }).click();
    }

    async function openLock(lockName) {
        await getButton(`Open ${lockName}`).click();
        await getButton('Open').click();
    }

    async function waitForCommandTimeout() {
        await expect(page.getByRole('status')).toContainText('Device did not respond', {
            timeout: COMMAND_TIMEOUT_WAIT_MS,
        });
    }

    async function chooseOption(fieldLabel, optionLabel) {
        const sheet = page.getByRole('dialog', { name: fieldLabel });
        await getRow(`${fieldLabel}: `).click();
        await sheet.getByRole('radio', { name: optionLabel }).click();
        await expect(sheet).toBeHidden();
    }

    /** `value` is local, as in `18:00` or `2040-01-12T08:00`. */
    async function pickTime(pickerTitle, value, trigger = getRow(`${pickerTitle}: `)) {
        const input = page.getByLabel(`${pickerTitle} value`);
        await trigger.click();
        await input.fill(value);
        await getButton('Done').click();
        await expect(input).toBeHidden();
    }

    async function goOffline() {
        await page.context().setOffline(true);
        await expect(getText('Offline – showing last known states').last()).toBeVisible();
    }

    return {
        signIn,
        signInToSite,
        openProvider,
        openSite,
        openMenuItem,
        openLock,
        waitForCommandTimeout,
        chooseOption,
        pickTime,
        goOffline,
        goOnline: () => page.context().setOffline(false),
        openTab: (name) => page.getByRole('tab', { name }).click(),
    };
}
