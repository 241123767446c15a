import assert from 'node:assert/strict';
import { test } from 'node:test';
import fastifyPlugin from 'fastify-plugin';
import { buildApp } from '../../src/app.js';
import { createLogger } from '../../src/createLogger.js';
import { addMember, createSite, createUser } from '../support/fixtures.js';
import { OWNER_EMAIL, useTestServer } from '../support/testServer.js';
import { ALL_CALLERS, OPERATIONS } from './operations.js';
import { FACTORY_BY_PATH_PARAMETER } from './recordFactories.js';

const REFUSAL_STATUSES = { signedOut: 401, nonMember: 404, user: 403, manager: 403 };

/** Fastify derives each HEAD route from a GET route, with the same hooks. */
async function listRegisteredRoutes() {
    const registeredRoutes = [];
    const recordRoutes = fastifyPlugin(async (app) => {
        app.addHook('onRoute', (route) => registeredRoutes.push(route));
    });
    const context = { logger: createLogger({ level: 'silent' }), settings: {} };
    const app = await buildApp(context, [recordRoutes]);
    await app.close();
    return registeredRoutes.filter(({ method }) => method !== 'HEAD');
}

const routes = await listRegisteredRoutes();
const server = useTestServer();

const getOperationId = ({ schema, url }) => schema?.operationId ?? url;
const listPathIds = ({ url }) => url.match(/(?<=:)(?!siteId)\w+/g) ?? [];
const listBodyIds = ({ schema }) =>
    Object.keys(schema.body?.properties ?? {}).filter((name) => /Ids?$/.test(name));

async function createCaller(site, callerName) {
    if (callerName === 'signedOut') return {};
    if (callerName !== 'nonMember') return addMember(server, site, { level: callerName });
    const admin = await createUser(server, { email: OWNER_EMAIL });
    await createSite(server, { admin });
    return admin;
}

/** @param getOwner Returns the site whose record fills the path or body id of the given name. */
async function sendRequest(route, { site, caller, getOwner = () => site }) {
    const { body, bodyIds, query, prepare } = OPERATIONS[getOperationId(route)];
    await prepare?.(server, site);

    let url = route.url.replace(':siteId', site.id);
    for (const name of listPathIds(route)) {
        const { id } = await FACTORY_BY_PATH_PARAMETER[name](server, getOwner(name));
        url = url.replace(`:${name}`, id);
    }
    const payload = route.schema.body && { ...body };
    for (const name of listBodyIds(route)) {
        const { id } = await bodyIds[name](server, getOwner(name));
        payload[name] = name.endsWith('Ids') ? [id] : id;
    }

    const headers = caller.token ? { authorization: `Bearer ${caller.token}` } : {};
    return server.app.inject({ method: route.method, url, query: query?.(site), payload, headers });
}

test('every registered route has an entry in operations.js', () => {
    assert.deepEqual(routes.map(getOperationId).sort(), Object.keys(OPERATIONS).sort());
});

for (const route of routes.filter((candidate) => getOperationId(candidate) in OPERATIONS)) {
    const { callers, status } = OPERATIONS[getOperationId(route)];
    const title = `${route.method} ${route.url}`;

    for (const callerName of ALL_CALLERS) {
        const isAllowed = callers.includes(callerName);
        const expectedStatus = isAllowed ? status : REFUSAL_STATUSES[callerName];

        test(`${title} answers ${expectedStatus ?? '2xx'} to ${callerName}`, async () => {
            const site = await createSite(server);
            const caller = await createCaller(site, callerName);

            const { statusCode, body } = await sendRequest(route, { site, caller });

            const expectedStatuses = expectedStatus ? [expectedStatus] : [200, 201, 204];
            assert.ok(expectedStatuses.includes(statusCode), `Received ${statusCode}: ${body}`);
        });
    }

    for (const idName of [...listPathIds(route), ...listBodyIds(route)]) {
        test(`${title} refuses another site's ${idName}, even from the admin of both`, async () => {
            const site = await createSite(server);
            const otherSite = await createSite(server, { admin: site.admin });
            const getOwner = (name) => (name === idName ? otherSite : site);

            const { statusCode, body } = await sendRequest(route, {
                site,
                caller: site.admin,
                getOwner,
            });

            assert.ok([400, 404].includes(statusCode), `Received ${statusCode}: ${body}`);
        });
    }
}
