import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countBy, times } from 'lodash-es';
import { DAY_MS, HOUR_MS } from '../../src/time.js';
import { addMember, pairDevice, readEvents } from '../support/fixtures.js';
import { START_TIME, useTestServer } from '../support/testServer.js';
import { createLockedSite, getTimeAfterStart, mockDraws } from './codeFixtures.js';

const server = useTestServer();

test('a code is a string of eight digits that keeps its leading zeros', async (testContext) => {
    const { generateCode } = await createLockedSite(server);
    mockDraws(testContext, [421700]);

    assert.equal((await generateCode()).code, '00421700');
});

test('the generator draws again when the code is active on the lock', async (testContext) => {
    const { generateCode } = await createLockedSite(server);
    mockDraws(testContext, [11111111, 11111111, 22222222]);
    await generateCode();

    assert.equal((await generateCode()).code, '22222222');
});

test('a revoked code is not issued again for its lock', async (testContext) => {
    const { generateCode, revokeCode } = await createLockedSite(server);
    mockDraws(testContext, [11111111, 11111111, 22222222]);
    await revokeCode(await generateCode());

    assert.equal((await generateCode()).code, '22222222');
});

test('the feed names who generated a code, and its trimmed label', async () => {
    const { site, generateCode } = await createLockedSite(server);

    await generateCode({ label: ' <b>Łódź & Co</b> ' });

    const [event] = await readEvents(site, 'accessCodeGenerated');
    assert.equal(event.actorName, 'Test Admin');
    assert.equal(event.details.codeLabel, '<b>Łódź & Co</b>');
});

const INVALID_INPUTS = {
    'an end before the start': { validTo: getTimeAfterStart(-1) },
    'an end equal to the start': { validTo: START_TIME },
    'an end that has passed': { validTo: START_TIME, validFrom: getTimeAfterStart(-HOUR_MS) },
    'a period over 90 days': { validTo: getTimeAfterStart(90 * DAY_MS + 1) },
    'an end on a leap second': { validTo: '2027-01-31T23:59:60Z' },
    'a label of 61 characters': { label: 'x'.repeat(61) },
};

for (const [description, input] of Object.entries(INVALID_INPUTS)) {
    test(`${description} is refused with the name of its field`, async () => {
        const { requestCode } = await createLockedSite(server);

        const { status, body } = await requestCode(input);

        assert.deepEqual([status, body.field], [400, Object.keys(input)[0]]);
    });
}

test('a period of exactly 90 days is accepted', async () => {
    const { requestCode } = await createLockedSite(server);

    assert.equal((await requestCode({ validTo: getTimeAfterStart(90 * DAY_MS) })).status, 201);
});

test('a device that is not a lock gets no code', async () => {
    const { site, requestCode } = await createLockedSite(server);
    const recorder = await pairDevice(server, site, { type: 'cctv' });

    assert.equal((await requestCode({ lockId: recorder.id })).status, 400);
});

test("another site's lock gets no code", async () => {
    const { requestCode } = await createLockedSite(server);
    const { lock: otherLock } = await createLockedSite(server);

    assert.equal((await requestCode({ lockId: otherLock.id })).status, 404);
});

test('a keyholder cannot generate a code, even for a lock that they may open', async () => {
    const { site, lock, requestCode } = await createLockedSite(server);
    const keyholder = await addMember(server, site, { level: 'user', lockIds: [lock.id] });

    assert.equal((await requestCode({}, keyholder)).status, 403);
});

test('exactly 50 of 60 parallel requests for one lock succeed', async () => {
    const { requestCode } = await createLockedSite(server);

    const responses = await Promise.all(times(60, () => requestCode()));

    assert.deepEqual(countBy(responses, 'status'), { 201: 50, 409: 10 });
});

test('upcoming codes count toward the limit', async () => {
    const { generateCode, requestCode } = await createLockedSite(server);
    await Promise.all(times(50, () => generateCode({ validFrom: getTimeAfterStart(1) })));

    const { status, body } = await requestCode();

    assert.deepEqual([status, body.field], [409, 'lockId']);
});

test('a revoked code does not count toward the limit', async () => {
    const { generateCode, requestCode, revokeCode } = await createLockedSite(server);
    const [accessCode] = await Promise.all(times(50, () => generateCode()));

    await revokeCode(accessCode);

    assert.equal((await requestCode()).status, 201);
});

test('expired codes do not count toward the limit', async () => {
    const { generateCode, requestCode } = await createLockedSite(server);
    await Promise.all(times(50, () => generateCode()));

    server.setTime(getTimeAfterStart(HOUR_MS));

    assert.equal((await requestCode({ validTo: getTimeAfterStart(DAY_MS) })).status, 201);
});
