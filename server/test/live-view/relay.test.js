import assert from 'node:assert/strict';
import { once } from 'node:events';
import { PassThrough } from 'node:stream';
import { afterEach, beforeEach, mock, test } from 'node:test';
import { createRelayPool, MAX_RELAY_COUNT } from '../../src/live-view/createRelayPool.js';
import {
    IDLE_TIMEOUT_MS,
    MAX_BACKLOG_BYTES,
    MAX_CACHE_BYTES,
    MAX_VIEWER_COUNT,
    STALL_TIMEOUT_MS,
    START_TIMEOUT_MS,
    startRelay,
} from '../../src/live-view/startRelay.js';

const createPendingPromise = () => new Promise(() => {});

let relay;
let source;

beforeEach(() => {
    mock.timers.enable({ apis: ['setTimeout'] });
    relay = startRelay({
        streamFragments(options) {
            source = options;
            return createPendingPromise();
        },
        onStop() {},
    });
});

afterEach(() => mock.timers.reset());

/** A fragment whose text starts with `key` is a keyframe. */
function sendFragments(...texts) {
    for (const text of texts) {
        source.onFragment({
            data: Buffer.from(`${text} `),
            isKeyframe: text.startsWith('key'),
            initialization: Buffer.from('init '),
            mimeType: 'video/mp4',
        });
    }
}

function addViewer() {
    const output = new PassThrough({ encoding: 'utf8' });
    return { output, mimeType: relay.addViewer(output) };
}

async function closeViewer({ output }) {
    await once(output.destroy(), 'close');
}

test('a later viewer starts at once from the last keyframe', async () => {
    sendFragments('key1', 'delta1', 'key2', 'delta2');

    const { output, mimeType } = addViewer();

    assert.equal(await mimeType, 'video/mp4');
    assert.equal(output.read(), 'init key2 delta2 ');
});

test('when the cache is over its limit, a viewer starts at the next keyframe', () => {
    sendFragments('key1', 'x'.repeat(MAX_CACHE_BYTES));
    const { output } = addViewer();

    sendFragments('delta1', 'key2', 'delta2');

    assert.equal(output.read(), 'init key2 delta2 ');
});

test('a viewer that does not read is dropped, and the others continue', () => {
    const slowViewer = addViewer();
    const fastViewer = addViewer();
    fastViewer.output.on('data', () => {});

    for (const text of ['key1', 'x'.repeat(MAX_BACKLOG_BYTES), 'key2']) {
        sendFragments(text);
        fastViewer.output.read();
    }

    assert.deepEqual([slowViewer.output.destroyed, fastViewer.output.destroyed], [true, false]);
});

test('a camera that sends nothing fails at the start timeout', async () => {
    const { mimeType } = addViewer();

    mock.timers.tick(START_TIMEOUT_MS);

    await assert.rejects(mimeType, { message: 'The camera did not answer.' });
    assert.equal(source.signal.aborted, true);
});

test('a camera that stops sending ends the video at the stall timeout', () => {
    const { output } = addViewer();
    sendFragments('key1');

    mock.timers.tick(STALL_TIMEOUT_MS);

    assert.deepEqual([output.writableEnded, source.signal.aborted], [true, true]);
});

function streamKeyframes(durationMs) {
    for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += 1000) {
        sendFragments('key');
        mock.timers.tick(1000);
    }
}

test('the stream ends at the idle timeout after the last viewer leaves', async () => {
    sendFragments('key1');
    await closeViewer(addViewer());

    streamKeyframes(IDLE_TIMEOUT_MS);

    assert.equal(source.signal.aborted, true);
});

test('a viewer who returns before the idle timeout keeps the stream', async () => {
    sendFragments('key1');
    await closeViewer(addViewer());
    addViewer();

    streamKeyframes(2 * IDLE_TIMEOUT_MS);

    assert.equal(source.signal.aborted, false);
});

test('a viewer past the limit is refused', async () => {
    sendFragments('key1');
    Array.from({ length: MAX_VIEWER_COUNT }, addViewer);

    await assert.rejects(addViewer().mimeType, { reason: 'viewerLimit' });
});

function createFullPool() {
    const pool = createRelayPool({ createCameraInput: createPendingPromise });
    const relays = Array.from({ length: MAX_RELAY_COUNT }, (_, id) => pool.getRelay({ id }));
    return { pool, relays };
}

test('at the relay limit another camera is refused', () => {
    const { pool } = createFullPool();

    assert.throws(() => pool.getRelay({ id: 'another' }), { reason: 'relayLimit' });
});

test('at the relay limit a watched camera is shared', () => {
    const { pool, relays } = createFullPool();

    assert.equal(pool.getRelay({ id: 0 }), relays[0]);
});
