import fastifyPlugin from 'fastify-plugin';
import { createManualCause } from '../events/causes.js';
import { authorizeMember } from '../members/authorizeMember.js';
import { changeSite } from '../sites/changeSite.js';

function authorizeRequest(database, request) {
    return authorizeMember(database, {
        siteId: request.params.siteId,
        userId: request.user.id,
        permissionName: request.routeOptions.config.permission,
    });
}

// A route with a `siteId` parameter needs a membership, and the permission in `config.permission`.
export default fastifyPlugin(async function registerSiteAccess(app) {
    app.decorateRequest('membership', null);

    app.addHook('preHandler', async (request) => {
        if (request.user && request.params.siteId) {
            request.membership = await authorizeRequest(app.context.pool, request);
        }
    });

    /**
     * Runs `applyChange(transaction, { membership, cause })` as the caller. The membership is read
     * again under the site lock, so a concurrent demotion or removal takes effect first.
     */
    app.decorateRequest('changeSite', function changeSiteAsMember(applyChange) {
        return changeSite(app.context, this.params.siteId, async (transaction) => {
            const membership = await authorizeRequest(transaction.client, this);
            return applyChange(transaction, { membership, cause: createManualCause(this.user) });
        });
    });
});
