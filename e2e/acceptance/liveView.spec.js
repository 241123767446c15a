import { expect, test } from '../support/fixtures';
import {
    countFrames,
    getVideo,
    openLiveView,
    REFUSED_CAMERA_URL,
    saveCameraUrl,
} from '../support/liveView';

async function playTestPicture(phone, loginKey = 'keyholder') {
    await openLiveView(phone, loginKey);
    await expect(phone.getText('Live')).toBeVisible();
}

async function expectFramesToAdvance(page) {
    const frameCount = await countFrames(page);
    await expect.poll(() => countFrames(page)).toBeGreaterThan(frameCount + 15);
}

test('check 11: Live view appears with a URL, and a bad one is unreachable', async ({ phone }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await expect(phone.getButton('Live view')).toBeHidden();

    await saveCameraUrl(phone, REFUSED_CAMERA_URL);
    await phone.getButton('Live view').click();

    await expect(phone.getText('Stream unreachable')).toBeVisible();
    await expect(
        phone.getText('The server is not allowed to connect to this camera address.'),
    ).toBeVisible();
    await expect(phone.getButton('Reconnect')).toBeEnabled();
});

test('the frames of the picture advance', async ({ phone, page }) => {
    await playTestPicture(phone);

    await expectFramesToAdvance(page);
});

test('full screen keeps the same stream playing', async ({ phone, page }) => {
    await playTestPicture(phone);
    const sourceUrl = await getVideo(page).getAttribute('src');

    await phone.getButton('Full screen').click();

    await expect(phone.getButton('Exit full screen')).toBeVisible();
    await expectFramesToAdvance(page);
    await expect(getVideo(page)).toHaveAttribute('src', sourceUrl);
});

test('a player that falls behind returns to the live edge', async ({ phone, page }) => {
    await playTestPicture(phone);
    await expect
        .poll(() => getVideo(page).evaluate((video) => video.currentTime))
        .toBeGreaterThan(3);

    const seekTargetSeconds = await getVideo(page).evaluate((video) => {
        video.currentTime = 0;
        return new Promise((resolve) => {
            video.onseeking = () => video.currentTime > 0 && resolve(video.currentTime);
        });
    });

    expect(seekTargetSeconds).toBeGreaterThan(2);
});

test('the player discards video that it has played', async ({ phone, page }) => {
    await playTestPicture(phone);

    await expect
        .poll(() => getVideo(page).evaluate((video) => video.buffered.start(0)), {
            timeout: 60_000,
        })
        .toBeGreaterThan(10);
    await expectFramesToAdvance(page);
});

test('a picture that arrives ever later is not shown as live', async ({ phone, page }) => {
    await playTestPicture(phone);

    await getVideo(page).evaluate(() => {
        const lateTimeMs = performance.now() + 60_000;
        performance.now = () => lateTimeMs;
    });

    await expect(phone.getText('Your connection is too slow for this camera.')).toBeVisible();
});

test('changing the address ends the video that a member has open', async ({
    phone,
    secondPhone,
}) => {
    await playTestPicture(phone);
    await secondPhone.signInToSite('admin', 'Yard A');

    await saveCameraUrl(secondPhone, REFUSED_CAMERA_URL);

    await expect(phone.getText('Stream unreachable')).toBeVisible();
});

test('a phone without MediaSource is told what it needs', async ({ phone, page }) => {
    await page.addInitScript(() => delete window.MediaSource);

    await openLiveView(phone, 'keyholder');

    await expect(page.getByText('Live view needs iOS 17.1 or later')).toBeVisible();
});
