import { capture } from './capture';
import { expect } from './fixtures';

const SERVER_ERROR = { status: 500, json: { errorCode: 'internal', message: 'Server error' } };

/** Opens `menuItem`, captures it while its request to `url` hangs and after it fails, and retries. */
export async function captureLoadingAndError(phone, { menuItem, url }) {
    const name = menuItem.toLowerCase();
    const heldRoutes = [];
    await phone.page.route(url, (route) => heldRoutes.push(route));
    await phone.openMenuItem(menuItem);
    await expect.poll(() => heldRoutes).toHaveLength(1);
    await capture(phone, `${name}-loading`);

    await heldRoutes[0].fulfill(SERVER_ERROR);
    await expect(phone.getButton('Try again')).toBeVisible();
    await capture(phone, `${name}-error`);
    await phone.page.unroute(url);
    await phone.getButton('Try again').click();
}
