import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { createLogger } from '../../src/createLogger.js';
import { createAccessMonitor } from '../../src/live-view/createAccessMonitor.js';

const SITE = { id: 'site-1', rtspUrl: 'rtsp://camera.invalid/gate' };

const createResult = (rows) => ({ fields: Object.keys(SITE).map((name) => ({ name })), rows });

/** Watches one viewer, whose access the database function `query` decides. Returns its output. */
async function watchViewer(query) {
    const monitor = createAccessMonitor({
        pool: { query },
        getNow: () => new Date(),
        logger: createLogger({ level: 'silent' }),
    });
    const output = new PassThrough();
    monitor.watchViewer({ grant: { siteId: SITE.id }, site: SITE, output });
    await flushPromises();
    return output;
}

test('a viewer who still has access keeps the video', async () => {
    const output = await watchViewer(async () => createResult([Object.values(SITE)]));

    assert.equal(output.destroyed, false);
});

test('access that ended just before watching began ends the video', async () => {
    const output = await watchViewer(async () => createResult([]));

    assert.equal(output.destroyed, true);
});

test('access that cannot be checked ends the video', async () => {
    const output = await watchViewer(() => Promise.reject(new Error('Connection terminated')));

    assert.equal(output.destroyed, true);
});
