import { expect } from '@playwright/test';

const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const SMALL_PHONE_INSETS = { top: 20, bottom: 0 };
const SMALL_PHONE_HEIGHT = 667;

export async function preparePhone(page, stack) {
    const pageErrors = [];
    page.on('pageerror', (error) => pageErrors.push(error.message));
    await page.context().addInitScript((apiUrl) => (window.testApiUrl = apiUrl), stack.apiUrl);
    // Metro's sockets would reload the page when a source file is saved.
    await page.context().routeWebSocket(/\/(hot|message)$/, () => {});
    const devTools = await page.context().newCDPSession(page);

    async function setSize(size) {
        const insets = size.height > SMALL_PHONE_HEIGHT ? SAFE_AREA_INSETS : SMALL_PHONE_INSETS;
        await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets });
        await page.setViewportSize(size);
    }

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
        await expect(page.getByRole('heading', { name: 'Your sites' })).toBeVisible();
        return session;
    }

    const getButton = (name) => page.getByRole('button', { name, exact: true });

    async function openSite(siteName) {
        await page.getByRole('button').filter({ hasText: siteName }).click();
        await expect(getButton('Site menu')).toBeVisible();
    }

    async function openMenuItem(title) {
        await getButton('Site menu').click();
        await page.getByRole('dialog').getByRole('button', { name: title }).click();
    }

    await setSize(page.viewportSize());
    return {
        page,
        pageErrors,
        setSize,
        signIn,
        openSite,
        openMenuItem,
        getButton,
        /** Screens that are covered stay in the document, so text is matched only if it is visible. */
        getText: (text) => page.getByText(text, { exact: true }).filter({ visible: true }),
        openTab: (name) => page.getByRole('tab', { name }).click(),
    };
}
