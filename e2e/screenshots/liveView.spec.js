import { captureScreen } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { freezeVideo, openLiveView, REFUSED_CAMERA_URL, saveCameraUrl } from '../support/liveView';

test('live view', async ({ phone, page }) => {
    await page.route('**/live-view/stream*', () => {}, { times: 1 });
    await openLiveView(phone, 'admin');
    await captureScreen(phone, 'live-view-connecting');

    await phone.getButton('Reconnect').click();
    await expect(phone.getText('Live')).toBeVisible();
    await captureScreen(phone, 'live-view');

    await phone.getButton('Full screen').click();
    await captureScreen(phone, 'live-view-full-screen');

    await phone.getButton('Exit full screen').click();
    await freezeVideo(page);
    await expect(phone.getText('Not live')).toBeVisible();
    await captureScreen(phone, 'live-view-stalled');

    await expect(phone.getText('The picture has frozen.')).toBeVisible();
    await captureScreen(phone, 'live-view-frozen');

    await phone.goOffline();
    await captureScreen(phone, 'live-view-offline');
});

test('live view on an old phone', async ({ phone, page }) => {
    await page.addInitScript(() => delete window.MediaSource);
    await openLiveView(phone, 'keyholder');
    await expect(phone.getText('Cannot play on this phone')).toBeVisible();
    await captureScreen(phone, 'live-view-unsupported');
});

test('adding a camera', async ({ phone, page }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await page.goto(`${page.url()}/live-view`);
    await expect(phone.getText('No camera yet')).toBeVisible();
    await captureScreen(phone, 'live-view-no-camera');

    await phone.getButton('Add camera').click();
    await page.getByLabel('RTSP URL').fill('rtsp://admin:12/34@127.0.0.1/gate');
    await phone.getButton('Save').click();
    await expect(page.getByText('Take the username and password out')).toBeVisible();
    await captureScreen(phone, 'site-camera-error');
});

test('a saved camera', async ({ phone, page }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await saveCameraUrl(phone, REFUSED_CAMERA_URL.replace('//', '//admin:secret@'));
    await phone.getButton('Live view').click();
    await expect(phone.getText('Stream unreachable')).toBeVisible();
    await captureScreen(phone, 'live-view-unreachable');

    await phone.getButton('Back').click();
    await phone.openMenuItem('Edit site');
    await expect(page.getByLabel('RTSP URL')).toHaveValue(REFUSED_CAMERA_URL);
    await captureScreen(phone, 'site-camera-saved');
});
