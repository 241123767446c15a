import { createIdParamsSchema, createListSchema, integerSchema } from '../schemas.js';
import { acknowledgeAlert } from './acknowledgeAlert.js';
import { listAlerts } from './listAlerts.js';
import { getPreferences, updatePreferences } from './preferences.js';
import { alertSchema, preferenceChangesSchema, preferencesSchema } from './schemas.js';

const alertReference = { $ref: 'Alert#' };
const preferencesReference = { $ref: 'NotificationPreferences#' };

export default async function registerAlertRoutes(app) {
    const { pool } = app.context;
    app.addSchema(alertSchema);
    app.addSchema(preferencesSchema);

    app.get('/alerts', {
        schema: {
            operationId: 'listAlerts',
            response: {
                200: createListSchema(alertReference, { unacknowledgedCount: integerSchema }),
            },
        },
        handler: (request) => listAlerts(pool, request.user.id),
    });

    app.post('/sites/:siteId/alerts/:alertId/acknowledgement', {
        schema: {
            operationId: 'acknowledgeAlert',
            params: createIdParamsSchema('siteId', 'alertId'),
            response: { 200: alertReference },
        },
        handler: (request) =>
            request.changeSite((transaction) =>
                acknowledgeAlert(transaction, request.params.alertId, request.user),
            ),
    });

    app.get('/me/notification-preferences', {
        schema: {
            operationId: 'getNotificationPreferences',
            response: { 200: preferencesReference },
        },
        handler: (request) => getPreferences(request.user),
    });

    app.put('/me/notification-preferences', {
        schema: {
            operationId: 'updateNotificationPreferences',
            body: preferenceChangesSchema,
            response: { 200: preferencesReference },
        },
        handler: (request) => updatePreferences(pool, request.user.id, request.body),
    });
}
