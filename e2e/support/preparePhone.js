import { createActions } from './createActions';
import { createLocators } from './createLocators';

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

    await setSize(page.viewportSize());
    return { page, pageErrors, setSize, ...createLocators(page), ...createActions(page, stack) };
}
