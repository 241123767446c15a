import { addMilliseconds, DAY_MS } from '../../src/time.js';
import { addMember, createSite, getCreatedRecord, pairDevice } from './fixtures.js';

export async function readMembers(site) {
    return (await site.admin.get(`${site.path}/members`)).body.items;
}

/** Returns a site and a second `member`. Both that member and `site.admin` have an API `path`. */
export async function createSiteWithMember(server, memberInput) {
    const site = await createSite(server);
    const [adminMembership] = await readMembers(site);
    site.admin.path = `${site.path}/members/${adminMembership.id}`;
    const member = await addMember(server, site, memberInput);
    return { site, member: { ...member, path: `${site.path}/members/${member.membershipId}` } };
}

/** Has `creator` generate a code that is valid for one day, on a new lock. */
export async function createAccessCode(server, site, creator) {
    const lock = await pairDevice(server, site, { type: 'padlock' });
    const response = await creator.post(`${site.path}/access-codes`, {
        lockId: lock.id,
        validFrom: server.getNow(),
        validTo: addMilliseconds(server.getNow(), DAY_MS),
    });
    return getCreatedRecord(response);
}
