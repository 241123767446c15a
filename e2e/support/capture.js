import { expect, test } from '@playwright/test';

// Screenshots show settled screens, and the longest transition takes 300 ms.
const ANIMATION_DURATION_MS = 500;
// Added to the test's timeout for each picture, so that it grows with the number of sizes.
const CAPTURE_TIMEOUT_MS = 10_000;

const SIZES = (process.env.SCREENSHOT_SIZES ?? '390x844').split(',');
const SERVER_ERROR = { status: 500, json: { errorCode: 'internal', message: 'Server error' } };

/** Saves `screenshots/<size>/<name>.png` for each size in `SCREENSHOT_SIZES`. */
export async function captureScreen(phone, name) {
    for (const size of SIZES) {
        test.setTimeout(test.info().timeout + CAPTURE_TIMEOUT_MS);
        const [width, height] = size.split('x').map(Number);
        await phone.setSize({ width, height });
        await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
        await phone.page.screenshot({ path: `screenshots/${size}/${name}.png` });
    }
}

/** Calls `openScreen`, captures it while its request to `url` hangs and after it fails, and retries. */
export async function captureLoadingAndError(phone, { name, url, openScreen }) {
    const heldRoutes = [];
    await phone.page.route(url, (route) => heldRoutes.push(route));
    await openScreen();
    await expect.poll(() => heldRoutes).not.toEqual([]);
    await captureScreen(phone, `${name}-loading`);

    const failRequest = (route) => route.fulfill(SERVER_ERROR);
    await phone.page.route(url, failRequest);
    await Promise.all(heldRoutes.map(failRequest));
    await expect(phone.getButton('Try again')).toBeVisible();
    await captureScreen(phone, `${name}-error`);
    await phone.page.unroute(url);
    await phone.getButton('Try again').click();
}

export async function captureMail(phone, mail, name) {
    await phone.page.route('/mail', (route) =>
        route.fulfill({ contentType: 'text/html', body: mail.html }),
    );
    await phone.page.goto('/mail');
    await captureScreen(phone, name);
}
