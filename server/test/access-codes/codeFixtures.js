import crypto from 'node:crypto';
import { addMilliseconds, HOUR_MS } from '../../src/time.js';
import { createSiteWithLock, getCreatedRecord } from '../support/fixtures.js';
import { START_TIME } from '../support/testServer.js';

export const getTimeAfterStart = (durationMs) => addMilliseconds(START_TIME, durationMs);

/** Makes the generator draw `numbers`, in order, during the test. */
export function mockDraws(testContext, numbers) {
    testContext.mock.method(crypto, 'randomInt', () => numbers.shift());
}

/** Returns a site with a closed padlock. By default a code is valid for the first hour. */
export async function createLockedSite(server) {
    const { site, lock } = await createSiteWithLock(server);
    const codesPath = `${site.path}/access-codes`;

    function requestCode(input, member = site.admin) {
        return member.post(codesPath, {
            lockId: lock.id,
            validFrom: START_TIME,
            validTo: getTimeAfterStart(HOUR_MS),
            ...input,
        });
    }

    return {
        site,
        lock,
        codesPath,
        requestCode,
        generateCode: async (input, member) => getCreatedRecord(await requestCode(input, member)),
        revokeCode: ({ id }) => site.admin.delete(`${codesPath}/${id}`),
        listCodes: async () => (await site.admin.get(codesPath)).body.items,
        enterCode: (code, attemptedAt = server.getNow()) =>
            server.deviceNetwork.publish(lock, 'code-attempt', { code, attemptedAt }),
        getLockActions: () => server.deviceNetwork.getActions(lock),
    };
}
