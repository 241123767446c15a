// Runs in the app's WebView. It draws only the picture, and reports its state to the app.

// iPhones have only ManagedMediaSource.
const MediaSourceClass = window.ManagedMediaSource ?? window.MediaSource;

const TARGET_LATENCY_SECONDS = 0.3;
const MAX_LATENCY_SECONDS = 1;
const MAX_NETWORK_LAG_SECONDS = 5;
// Removal extends to the next keyframe, so this must exceed the camera's keyframe interval.
const RETAINED_SECONDS = 20;

const video = document.querySelector('video');
let minClockOffsetSeconds = Infinity;

class PlayerError extends Error {
    constructor(reason, serverMessage) {
        super(reason);
        Object.assign(this, { reason, serverMessage });
    }
}

function postMessageToApp(message) {
    window.ReactNativeWebView.postMessage(JSON.stringify(message));
}

function reportPlaying() {
    if (video.readyState < video.HAVE_CURRENT_DATA) return;
    postMessageToApp({ type: 'playing', isLandscape: video.videoWidth >= video.videoHeight });
}

function reportFailure({ reason = 'interrupted', serverMessage }) {
    postMessageToApp({
        type: 'failed',
        reason: video.error ? 'undecodable' : reason,
        serverMessage,
    });
}

function waitForEvent(target, eventName) {
    return new Promise((resolve) => target.addEventListener(eventName, resolve, { once: true }));
}

async function openSourceBuffer(mimeType) {
    if (!MediaSourceClass.isTypeSupported(mimeType)) throw new PlayerError('undecodable');
    const mediaSource = new MediaSourceClass();
    // ManagedMediaSource opens only when AirPlay is disabled.
    video.disableRemotePlayback = true;
    video.src = URL.createObjectURL(mediaSource);
    await waitForEvent(mediaSource, 'sourceopen');
    return mediaSource.addSourceBuffer(mimeType);
}

/** On a slow link the video arrives ever later, and an old picture must not pass for a live one. */
function assertNoNetworkLag(endSeconds) {
    const clockOffsetSeconds = performance.now() / 1000 - endSeconds;
    minClockOffsetSeconds = Math.min(minClockOffsetSeconds, clockOffsetSeconds);
    if (clockOffsetSeconds - minClockOffsetSeconds > MAX_NETWORK_LAG_SECONDS) {
        throw new PlayerError('slowConnection');
    }
}

function followLiveEdge(buffered) {
    const startSeconds = buffered.start(buffered.length - 1);
    const endSeconds = buffered.end(buffered.length - 1);
    assertNoNetworkLag(endSeconds);
    if (video.currentTime < Math.max(startSeconds, endSeconds - MAX_LATENCY_SECONDS)) {
        video.currentTime = Math.max(startSeconds, endSeconds - TARGET_LATENCY_SECONDS);
    }
    if (video.paused) video.play().catch(reportFailure);
}

async function removePlayedVideo(sourceBuffer) {
    if (video.currentTime - sourceBuffer.buffered.start(0) < 2 * RETAINED_SECONDS) return;
    sourceBuffer.remove(0, video.currentTime - RETAINED_SECONDS);
    await waitForEvent(sourceBuffer, 'updateend');
}

async function playStream() {
    if (!MediaSourceClass) throw new PlayerError('unsupported');
    const response = await fetch(`live-view/stream${location.search}`);
    if (!response.ok) throw new PlayerError('refused', (await response.json()).message);

    const sourceBuffer = await openSourceBuffer(response.headers.get('content-type'));
    const reader = response.body.getReader();
    for (let chunk = await reader.read(); !chunk.done; chunk = await reader.read()) {
        sourceBuffer.appendBuffer(chunk.value);
        await waitForEvent(sourceBuffer, 'updateend');
        if (sourceBuffer.buffered.length === 0) continue;
        followLiveEdge(sourceBuffer.buffered);
        await removePlayedVideo(sourceBuffer);
    }
    throw new PlayerError('ended');
}

video.addEventListener('playing', reportPlaying);
video.addEventListener('timeupdate', reportPlaying);
video.addEventListener('error', reportFailure);
playStream().catch(reportFailure);
