import { startMonitoredConnection } from '../database/monitoredConnection.js';
import { NOTIFICATION_CHANNEL } from './messages.js';

/**
 * Calls `onMessage` with the messages of all instances, in commit order. Messages are lost while it
 * is disconnected, so it calls `onMessageLoss` after each failed connection and once it listens.
 */
export function startNotificationListener(context, { onMessage, onMessageLoss, onDisconnect }) {
    let isListening = false;
    const connection = startMonitoredConnection(context, {
        async onConnect(client) {
            client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
            await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
            isListening = true;
            onMessageLoss();
        },
        onPing: (client) => client.query('SELECT 1'),
        onDisconnect() {
            isListening = false;
            onDisconnect();
            onMessageLoss();
        },
    });
    return { isListening: () => isListening, stop: connection.stop };
}
