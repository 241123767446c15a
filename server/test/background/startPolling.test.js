import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startPolling } from '../../src/background/startPolling.js';
import { createLogger } from '../../src/createLogger.js';
import { waitUntil } from '../support/waitUntil.js';

test('polling continues after a task fails', async (testContext) => {
    const logLines = [];
    const logger = createLogger({}, { write: (line) => logLines.push(line) });
    function failTask() {
        throw new Error('Task error');
    }

    testContext.after(startPolling({ logger }, failTask, 1).stop);

    assert.match(await waitUntil(() => logLines[1]), /failTask failed/);
});
