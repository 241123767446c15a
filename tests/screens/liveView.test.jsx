import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { PICTURE_TIMEOUT_MS, STALL_WARNING_MS } from '../../hooks/usePlayback';
import { createRefusalHandler } from '../support/fakeApi';
import { changeAppState, press, typeInto } from '../support/interactions';
import { buildDevice, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const CAMERA_URL = 'rtsp://camera.invalid/gate';
const PLAYING_MESSAGE = { type: 'playing', isLandscape: true };

const getPlayerUrl = (tokenIndex) => `https://palisade.invalid/live-view?token=${tokenIndex}`;

async function openSite({ subpath = '/live-view', handlers, ...siteFields } = {}) {
    const site = buildSite({ hasLiveView: true, ...siteFields });
    let tokenCount = 0;
    const app = await renderApp({
        path: `/sites/${site.id}${subpath}`,
        sites: [site],
        devices: [buildDevice(site)],
        handlers: { createLiveViewToken: () => ({ url: getPlayerUrl(++tokenCount) }), ...handlers },
    });
    return { ...app, site };
}

const findWebView = () => screen.findByTestId('web-view');

function postFromPlayer(webView, message) {
    fireEvent(webView, 'message', { nativeEvent: { data: JSON.stringify(message) } });
}

function advanceTimersAfter(startTimers, durationMs) {
    jest.useFakeTimers();
    startTimers();
    act(() => jest.advanceTimersByTime(durationMs));
    jest.useRealTimers();
}

/** Reports one frame, and lets `durationMs` pass without another. */
function freezePicture(webView, durationMs) {
    advanceTimersAfter(() => postFromPlayer(webView, PLAYING_MESSAGE), durationMs);
}

afterEach(() => {
    AppState.currentState = 'active';
});

test('check 11: Live view is hidden until the site has a URL', async () => {
    const { backend, site } = await openSite({ subpath: '', hasLiveView: false });
    backend.handlers.updateSite = ({ body }) =>
        backend.updateSite(site, { ...body, hasLiveView: true });
    await screen.findByRole('button', { name: 'Site menu' });
    expect(screen.queryByRole('button', { name: 'Live view' })).toBeNull();

    await press('Site menu');
    await press(/Edit site/);
    await typeInto('RTSP URL', CAMERA_URL);
    await press('Save');

    expect(await screen.findByRole('button', { name: 'Live view' })).toBeOnTheScreen();
});

test('check 11: a bad URL shows Stream unreachable with its cause', async () => {
    await openSite();

    postFromPlayer(await findWebView(), {
        type: 'failed',
        serverMessage: 'The camera did not answer.',
    });

    expect(screen.getByRole('heading', { name: 'Stream unreachable' })).toBeOnTheScreen();
    expect(screen.getByText('The camera did not answer.')).toBeOnTheScreen();
});

test('the badge reads Live only once frames play', async () => {
    await openSite();
    const webView = await findWebView();
    expect(screen.getByText('Connecting…')).toBeOnTheScreen();

    postFromPlayer(webView, PLAYING_MESSAGE);

    expect(screen.getByText('Live')).toBeOnTheScreen();
});

test('a stalled picture loses its Live badge', async () => {
    await openSite();

    freezePicture(await findWebView(), STALL_WARNING_MS);

    expect(screen.getByText('Not live')).toBeOnTheScreen();
});

test('Stream unreachable replaces a frozen picture within 10 s', async () => {
    await openSite();

    freezePicture(await findWebView(), PICTURE_TIMEOUT_MS);

    expect(PICTURE_TIMEOUT_MS).toBeLessThan(10_000);
    expect(screen.getByText('The picture has frozen.')).toBeOnTheScreen();
    expect(screen.queryByTestId('web-view')).toBeNull();
});

test('a player that never reports times out', async () => {
    const { backend } = await openSite();
    await findWebView();
    const reconnectButton = screen.getByRole('button', { name: 'Reconnect' });

    advanceTimersAfter(() => fireEvent.press(reconnectButton), PICTURE_TIMEOUT_MS);

    await waitFor(() => expect(backend.getRequests('createLiveViewToken')).toHaveLength(2));
    expect(screen.getByText('No picture arrived in time.')).toBeOnTheScreen();
});

test('Reconnect reloads the page with a new token', async () => {
    await openSite();
    fireEvent(await findWebView(), 'httpError');

    await press('Reconnect');

    expect((await findWebView()).props.source).toEqual({ uri: getPlayerUrl(2) });
});

test('a refused token shows the server’s message', async () => {
    const message = 'This site has no camera.';
    const createLiveViewToken = createRefusalHandler(404, { errorCode: 'notFound', message });

    await openSite({ handlers: { createLiveViewToken } });

    expect(await screen.findByText(message)).toBeOnTheScreen();
});

test('the WebView loads no other page', async () => {
    await openSite();

    const { onShouldStartLoadWithRequest } = (await findWebView()).props;

    expect(onShouldStartLoadWithRequest({ url: getPlayerUrl(1) })).toBe(true);
    expect(onShouldStartLoadWithRequest({ url: 'https://other.invalid/' })).toBe(false);
});

test('video stops in the background', async () => {
    await openSite();
    await findWebView();

    changeAppState('background');

    expect(screen.queryByTestId('web-view')).toBeNull();
});

test('video starts with a new token on return to the foreground', async () => {
    const { waitForConnectionStatus } = await openSite();
    await findWebView();
    changeAppState('background');

    changeAppState('active');

    expect((await findWebView()).props.source).toEqual({ uri: getPlayerUrl(2) });
    await waitForConnectionStatus('online');
});

test('a failure in full screen returns to the locks', async () => {
    await openSite();
    await screen.findByRole('button', { name: 'Open Main gate' });
    const webView = await findWebView();
    await press('Full screen');
    expect(screen.queryByRole('button', { name: 'Open Main gate' })).toBeNull();

    postFromPlayer(webView, { type: 'failed', reason: 'ended' });

    await waitFor(() =>
        expect(screen.getByRole('button', { name: 'Open Main gate' })).toBeEnabled(),
    );
});
