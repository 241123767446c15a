import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createLogger } from '../../src/createLogger.js';
import { dropExpiredCommands } from '../../src/device-link/dropExpiredCommands.js';
import { addMilliseconds } from '../../src/time.js';

const NOW = new Date('2027-01-11T12:00:00Z');

function countPublications(expiresAt) {
    const publishCommand = mock.fn();
    const context = { getNow: () => NOW, logger: createLogger({ level: 'silent' }) };
    const publisher = dropExpiredCommands({ publishCommand }, context);
    publisher.publishCommand('PL-1001', { action: 'open', expiresAt });
    return publishCommand.mock.callCount();
}

test('a command is published before it expires', () => {
    assert.equal(countPublications(addMilliseconds(NOW, 1)), 1);
});

test('a command is not published once it has expired', () => {
    assert.equal(countPublications(NOW), 0);
});
