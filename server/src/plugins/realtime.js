import fastifyPlugin from 'fastify-plugin';
import { startNotificationListener } from '../realtime/notificationListener.js';
import { createSocketServer } from '../realtime/socketServer.js';

export default fastifyPlugin(async function registerRealtime(app) {
    // A feature that holds other connections open subscribes here, to learn when access ends.
    const messageHandlers = new Set();
    app.decorate('onRealtimeMessage', (handleMessage) => messageHandlers.add(handleMessage));
    const lossHandlers = new Set();
    app.decorate('onRealtimeMessageLoss', (handleLoss) => lossHandlers.add(handleLoss));

    let listener;
    const socketServer = createSocketServer(app.server, {
        context: app.context,
        authenticateClient: app.authenticateClient,
        isListening: () => listener.isListening(),
    });
    messageHandlers.add(socketServer.deliverMessage);

    app.addHook('onListen', async () => {
        listener = startNotificationListener(app.context, {
            onMessage: (message) => messageHandlers.forEach((handle) => handle(message)),
            onMessageLoss: () => lossHandlers.forEach((handle) => handle()),
            onDisconnect: socketServer.dropConnections,
        });
    });
    app.addHook('preClose', async () => {
        await listener?.stop();
        socketServer.close();
    });
});
