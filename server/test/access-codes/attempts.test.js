import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LOCK_RESPONSE_TIME_MS } from '../../src/access-codes/applyCodeAttempt.js';
import { HOUR_MS, SECOND_MS } from '../../src/time.js';
import { pairDevice, readDevice, readEvents } from '../support/fixtures.js';
import { useTestServer } from '../support/testServer.js';
import { createLockedSite, getTimeAfterStart, mockDraws } from './codeFixtures.js';

const server = useTestServer();

async function assertRejected({ site, getLockActions }, expectedReason) {
    assert.deepEqual(await getLockActions(), ['rejectCode']);
    const [event] = await readEvents(site, 'accessCodeRejected');
    assert.equal(event.details.reason, expectedReason);
}

test('a valid code opens the lock, and the feed names its label', async () => {
    const { site, lock, generateCode, enterCode } = await createLockedSite(server);
    const { code } = await generateCode({ label: 'Scaffold delivery' });

    await enterCode(code);
    await server.deviceNetwork.confirmLastCommand(lock);

    const [{ source, details }] = await readEvents(site, 'stateChanged');
    assert.equal(source, 'code');
    assert.deepEqual(details, { state: 'open', codeLabel: 'Scaffold delivery' });
});

test('a revoked code is rejected', async () => {
    const fixture = await createLockedSite(server);
    const accessCode = await fixture.generateCode();
    await fixture.revokeCode(accessCode);

    await fixture.enterCode(accessCode.code);

    await assertRejected(fixture, 'revoked');
});

test('a code is rejected at the instant of validTo', async () => {
    const fixture = await createLockedSite(server);
    const { code } = await fixture.generateCode();
    server.setTime(getTimeAfterStart(HOUR_MS));

    await fixture.enterCode(code);

    await assertRejected(fixture, 'expired');
});

test('a code is rejected a millisecond before validFrom', async () => {
    const fixture = await createLockedSite(server);
    const { code } = await fixture.generateCode({ validFrom: getTimeAfterStart(1) });

    await fixture.enterCode(code);

    await assertRejected(fixture, 'early');
});

test('a code without its leading zeros is rejected', async (testContext) => {
    const fixture = await createLockedSite(server);
    mockDraws(testContext, [421700]);
    await fixture.generateCode();

    await fixture.enterCode('421700');

    await assertRejected(fixture, 'wrong');
});

test("another lock's code is rejected", async () => {
    const fixture = await createLockedSite(server);
    const keyBox = await pairDevice(server, fixture.site, { type: 'keybox' });
    const { code } = await fixture.generateCode({ lockId: keyBox.id });

    await fixture.enterCode(code);

    await assertRejected(fixture, 'wrong');
});

for (const offsetSeconds of [-11, 11]) {
    test(`a valid code dated ${offsetSeconds} s from the server's time is rejected`, async () => {
        const fixture = await createLockedSite(server);
        const { code } = await fixture.generateCode();

        await fixture.enterCode(code, getTimeAfterStart(offsetSeconds * SECOND_MS));

        await assertRejected(fixture, 'stale');
    });
}

test('a redelivered attempt does not reopen a lock that has closed since', async () => {
    const { lock, generateCode, enterCode, getLockActions } = await createLockedSite(server);
    const { code } = await generateCode();
    await enterCode(code);
    await server.deviceNetwork.confirmLastCommand(lock);
    await server.deviceNetwork.report(lock, 'closed');

    await enterCode(code);

    assert.deepEqual(await getLockActions(), ['open']);
});

test('a code typed again while the lock is opening sends no second command', async () => {
    const { generateCode, enterCode, getLockActions } = await createLockedSite(server);
    const { code } = await generateCode();
    await enterCode(code);

    await enterCode(code, getTimeAfterStart(SECOND_MS));

    assert.deepEqual(await getLockActions(), ['open']);
});

test('a valid code replaces an open that the lock has not answered in time', async () => {
    const { site, lock, generateCode, enterCode, getLockActions } = await createLockedSite(server);
    const { code } = await generateCode();
    await site.admin.post(`${lock.path}/commands`, { action: 'open' });
    await server.advanceTime(LOCK_RESPONSE_TIME_MS);

    await enterCode(code);

    assert.deepEqual(await getLockActions(), ['open', 'open']);
});

test('a code opens the lock again on a later visit', async () => {
    const { lock, generateCode, enterCode, getLockActions } = await createLockedSite(server);
    const { code } = await generateCode();
    await enterCode(code);
    await server.deviceNetwork.confirmLastCommand(lock);
    await server.deviceNetwork.report(lock, 'closed');

    await enterCode(code, getTimeAfterStart(SECOND_MS));

    assert.deepEqual(await getLockActions(), ['open', 'open']);
});

test('Open in the app works after a mistyped code', async () => {
    const { site, lock, enterCode } = await createLockedSite(server);
    await enterCode('1234');

    await site.admin.post(`${lock.path}/commands`, { action: 'open' });
    await server.deviceNetwork.confirmLastCommand(lock);

    assert.equal((await readDevice(site, lock)).state, 'open');
});
