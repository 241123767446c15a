import { startMonitoredConnection } from '../database/monitoredConnection.js';
import { NOTIFICATION_CHANNEL } from './messages.js';

/** Calls `onMessage` with the messages of all instances, in commit order. */
export function startNotificationListener(context, { onMessage, onDisconnect }) {
    let isListening = false;
    const connection = startMonitoredConnection(context, {
        async onConnect(client) {
            client.on('notification', ({ payload }) => onMessage(JSON.parse(payload)));
            await client.query(`LISTEN ${NOTIFICATION_CHANNEL}`);
            isListening = true;
        },
        onPing: (client) => client.query('SELECT 1'),
        onDisconnect() {
            isListening = false;
            onDisconnect();
        },
    });
    return { isListening: () => isListening, stop: connection.stop };
}
