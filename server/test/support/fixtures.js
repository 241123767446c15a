import assert from 'node:assert/strict';
import { randomBytes, randomUUID } from 'node:crypto';
import { createSession } from '../../src/auth/sessions.js';
import { saveUser } from '../../src/auth/users.js';
import { OWNER_EMAIL } from './testServer.js';

/** Returns an API client whose methods resolve to `{ status, body }`. */
export function createClient(server, token) {
    const createMethod = (method) => async (url, payload) => {
        const headers = token ? { authorization: `Bearer ${token}` } : {};
        const response = await server.app.inject({ method, url, payload, headers });
        return { status: response.statusCode, body: response.body ? response.json() : undefined };
    };
    return {
        get: createMethod('GET'),
        post: createMethod('POST'),
        put: createMethod('PUT'),
        patch: createMethod('PATCH'),
        delete: createMethod('DELETE'),
    };
}

/** Returns a signed-in user, which is also an API client. */
export async function createUser(server, claims) {
    const subject = randomUUID();
    const user = await saveUser(server.context, {
        iss: server.context.settings.oidcIssuer,
        sub: subject,
        email: `${subject}@example.com`,
        email_verified: true,
        name: 'Test User',
        ...claims,
    });
    const token = await createSession(server.context, user.id);
    return { ...user, token, ...createClient(server, token) };
}

export function getCreatedRecord(response) {
    assert.equal(response.status, 201, JSON.stringify(response.body));
    return response.body;
}

/** Returns a site with its `admin` and its API `path`. */
export async function createSite(server, { admin, ...input } = {}) {
    admin ??= await createUser(server, { email: OWNER_EMAIL, name: 'Test Admin' });
    const response = await admin.post('/sites', {
        name: 'Yard A',
        timeZone: 'Europe/London',
        ...input,
    });
    const site = getCreatedRecord(response);
    return { ...site, admin, path: `/sites/${site.id}` };
}

export async function addMember(server, site, { level, canArm = false, lockIds = [], ...claims }) {
    const user = await createUser(server, claims);
    const { rows } = await server.context.pool.query(
        `INSERT INTO memberships (site_id, user_id, level, can_arm, lock_ids)
         VALUES ($1, $2, $3, $4, $5) RETURNING id`,
        [site.id, user.id, level, canArm, lockIds],
    );
    return { ...user, membershipId: rows[0].id };
}

/** Pairs a device and, given a `state`, has it send its first report. */
export async function pairDevice(server, site, { type, state, ...input }) {
    const serial = `T-${randomBytes(6).toString('hex')}`;
    const response = await site.admin.post(`${site.path}/devices`, {
        type,
        name: type,
        serial,
        ...input,
    });
    const device = getCreatedRecord(response);
    if (state) await server.deviceNetwork.report(device, state, { isSnapshot: true });
    return { ...device, path: `${site.path}/devices/${device.id}` };
}

/** Returns a site and its closed padlock, which is named Gate. */
export async function createSiteWithLock(server) {
    const site = await createSite(server);
    const lock = await pairDevice(server, site, { type: 'padlock', name: 'Gate', state: 'closed' });
    return { site, lock };
}

export async function readSite(site) {
    return (await site.admin.get(site.path)).body;
}

export async function readDevice(site, device) {
    return (await site.admin.get(device.path)).body;
}

/** Returns the site's events, newest first, optionally of one `kind`. */
export async function readEvents(site, kind) {
    const { body } = await site.admin.get(`/events?siteId=${site.id}&limit=200`);
    return body.items.filter((event) => !kind || event.kind === kind);
}

/** Returns the site's stored alerts, oldest first, optionally of one `type`. */
export async function readAlerts(server, site, type) {
    const { rows } = await server.context.pool.query(
        'SELECT type, message FROM alerts WHERE site_id = $1 ORDER BY sequence_number',
        [site.id],
    );
    return rows.filter((alert) => !type || alert.type === type);
}
