// Screenshots show settled screens, and the longest transition takes 300 ms.
const ANIMATION_DURATION_MS = 500;

const SIZES = (process.env.SCREENSHOT_SIZES ?? '390x844').split(',');

/** Saves `screenshots/<size>/<name>.png` for each size in `SCREENSHOT_SIZES`. */
export async function capture(phone, name) {
    for (const size of SIZES) {
        const [width, height] = size.split('x').map(Number);
        await phone.setSize({ width, height });
        await phone.page.waitForTimeout(ANIMATION_DURATION_MS);
        await phone.page.screenshot({ path: `screenshots/${size}/${name}.png` });
    }
}
