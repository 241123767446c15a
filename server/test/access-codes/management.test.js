import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MAX_LISTED_ENDED_CODE_COUNT } from '../../src/access-codes/listCodes.js';
import { MINUTE_MS } from '../../src/time.js';
import { addMember, readEvents } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { createLockedSite, getTimeAfterStart } from './codeFixtures.js';

const server = useTestServer();

const getStatusByLabel = (accessCodes) =>
    Object.fromEntries(accessCodes.map(({ label, status }) => [label, status]));

test('the list gives the status of each code, current codes first', async () => {
    const { generateCode, revokeCode, listCodes } = await createLockedSite(server);
    await revokeCode(await generateCode());
    await generateCode({ validTo: getTimeAfterStart(MINUTE_MS) });
    await generateCode({ validFrom: getTimeAfterStart(2 * MINUTE_MS) });
    await generateCode();
    server.setTime(getTimeAfterStart(MINUTE_MS));

    const statuses = (await listCodes()).map(({ status }) => status);

    assert.deepEqual(statuses, ['active', 'upcoming', 'expired', 'revoked']);
});

test('the list names the creator and the last use', async () => {
    const { site, generateCode, enterCode, listCodes } = await createLockedSite(server);
    const manager = await addMember(server, site, { level: 'manager', name: 'Test Manager' });
    const { code } = await generateCode({}, manager);
    server.setTime(getTimeAfterStart(MINUTE_MS));
    await enterCode(code);

    const [{ createdByName, lastUsedAt }] = await listCodes();

    assert.deepEqual([createdByName, lastUsedAt], ['Test Manager', '2027-01-11T12:01:00.000Z']);
});

test('the list drops the oldest ended codes and keeps every current one', async () => {
    const { generateCode, revokeCode, listCodes } = await createLockedSite(server);
    await generateCode({ label: 'Current' });
    await revokeCode(await generateCode({ label: 'Oldest' }));
    server.setTime(getTimeAfterStart(MINUTE_MS));
    for (let index = 0; index < MAX_LISTED_ENDED_CODE_COUNT; index += 1) {
        await revokeCode(await generateCode({ label: 'Recent' }));
    }

    assert.deepEqual(getStatusByLabel(await listCodes()), { Current: 'active', Recent: 'revoked' });
});

test('a used code is in no list, event, log line or table', async () => {
    const { site, lock, generateCode, enterCode, listCodes } = await createLockedSite(server);
    const { code } = await generateCode();
    await enterCode(code);
    await server.deviceNetwork.confirmLastCommand(lock);

    const { rows } = await server.context.pool.query(
        'SELECT * FROM access_codes, code_attempts, commands',
    );

    assert.equal(rows.length, 1);
    const output = JSON.stringify([await listCodes(), await readEvents(site), rows]);
    assert.equal([output, ...server.logLines].join().includes(code), false);
});

test('revoking a code twice records one event', async () => {
    const { site, generateCode, revokeCode } = await createLockedSite(server);
    const accessCode = await generateCode();
    await revokeCode(accessCode);

    assert.equal((await revokeCode(accessCode)).status, 204);
    assert.equal((await readEvents(site, 'accessCodeRevoked')).length, 1);
});

test('deleting a lock deletes its codes', async () => {
    const { site, lock, generateCode, listCodes } = await createLockedSite(server);
    await generateCode();

    await site.admin.delete(lock.path);

    assert.deepEqual(await listCodes(), []);
});
