/** The server refuses loopback destinations, so nothing connects to this address. */
export const REFUSED_CAMERA_URL = 'rtsp://127.0.0.1:9/gate';

export async function openLiveView(phone, loginKey) {
    await phone.signInToSite(loginKey, 'Yard A');
    await phone.getButton('Live view').click();
}

export const getVideo = (page) => page.frameLocator('iframe').locator('video');

export function countFrames(page) {
    return getVideo(page).evaluate((video) => video.getVideoPlaybackQuality().totalVideoFrames);
}

export async function saveCameraUrl(phone, rtspUrl) {
    await phone.openMenuItem('Edit site');
    await phone.page.getByLabel('RTSP URL').fill(rtspUrl);
    await phone.getButton('Save').click();
}

/** Stops the frames while the connection stays open. */
export function freezeVideo(page) {
    return getVideo(page).evaluate((video) => {
        video.play = async () => {};
        video.pause();
        Object.defineProperty(video, 'currentTime', { get: () => 0, set() {} });
    });
}
