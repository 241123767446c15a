import assert from 'node:assert/strict';
import { PassThrough } from 'node:stream';
import { test } from 'node:test';
import { setImmediate as flushPromises } from 'node:timers/promises';
import { CHECK_INTERVAL_MS, createAccessMonitor } from '../../src/live-view/createAccessMonitor.js';
import { createLogger } from '../../src/createLogger.js';

const SITE = { id: 'site-1', rtspUrl: 'rtsp://camera.invalid/gate' };

/** Watches one viewer against a database that finds `SITE` while `access.isGranted`. */
function watchViewer(access) {
    const fields = Object.keys(SITE).map((name) => ({ name }));
    const query = async () => ({ fields, rows: access.isGranted ? [Object.values(SITE)] : [] });
    const monitor = createAccessMonitor({
        pool: { query },
        getNow: () => new Date(),
        logger: createLogger({ level: 'silent' }),
    });
    const output = new PassThrough();
    monitor.watchViewer({ grant: { siteId: SITE.id }, site: SITE, output });
    return output;
}

test('access that ended just before watching began ends the video', async () => {
    const output = watchViewer({ isGranted: false });

    await flushPromises();

    assert.equal(output.destroyed, true);
});

test('the periodic check ends video whose removal message was lost', async (testContext) => {
    testContext.mock.timers.enable({ apis: ['setInterval'] });
    const access = { isGranted: true };
    const output = watchViewer(access);
    await flushPromises();
    assert.equal(output.destroyed, false);

    access.isGranted = false;
    testContext.mock.timers.tick(CHECK_INTERVAL_MS);
    await flushPromises();

    assert.equal(output.destroyed, true);
});
