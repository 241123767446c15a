import { connectSocket } from './socket';

/**
 * @typedef {import('./apiSchema').components['schemas']['Alert']} Alert
 *
 * @typedef {object} PushGateway
 * @property {(token: string) => Promise<{ isPermissionGranted: boolean }>} register Subscribes to
 * the alerts of the session's user, in place of any earlier subscription.
 * @property {() => void} unregister
 * @property {(handler: (alert: Alert, status: 'shown' | 'notShown' | 'tapped') => void) => () => void} onAlert
 * `status` says what happened to the alert's notification. Returns a function that unsubscribes.
 */

/**
 * Receives alerts from our own server and shows them with `localNotifications`.
 * @returns {PushGateway}
 */
export function createPushGateway(apiUrl, localNotifications) {
    const handlers = new Set();
    // A replay repeats the alerts that the previous connection delivered.
    const receivedAlertIds = new Set();
    let connection;
    let alertsSince;

    async function handlePush(alert) {
        if (receivedAlertIds.has(alert.id)) return;
        receivedAlertIds.add(alert.id);
        // After a failure, as after a denied permission, the app shows the alert itself.
        const isShown = await localNotifications.showAlert(alert).catch(() => false);
        handlers.forEach((handler) => handler(alert, isShown ? 'shown' : 'notShown'));
    }

    return {
        async register(token) {
            connection?.close();
            connection = connectSocket(apiUrl, () => ({ token, isAlertsOnly: true, alertsSince }));
            connection.socket.on('alert:push', handlePush);
            connection.socket.on('replay:end', ({ serverTime }) => {
                alertsSince = serverTime;
            });
            return { isPermissionGranted: await localNotifications.requestPermission() };
        },
        unregister() {
            connection?.close();
            alertsSince = undefined;
            receivedAlertIds.clear();
            localNotifications.dismissAll();
        },
        onAlert(handler) {
            handlers.add(handler);
            const removeTapHandler = localNotifications.onTap((alert) => handler(alert, 'tapped'));
            return () => {
                handlers.delete(handler);
                removeTapHandler();
            };
        },
    };
}
