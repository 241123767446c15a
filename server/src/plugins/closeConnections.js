import fastifyPlugin from 'fastify-plugin';

const GRACE_PERIOD_MS = 3000;

// `close` waits for every connection, including one that never sends a request and the WebSocket of
// a phone that has lost its signal. Node's `closeAllConnections` leaves out the latter.
export default fastifyPlugin(async function registerConnectionClosing(app) {
    const sockets = new Set();
    app.server.on('connection', (socket) => {
        sockets.add(socket);
        socket.once('close', () => sockets.delete(socket));
    });

    app.addHook('preClose', async () => {
        setTimeout(() => sockets.forEach((socket) => socket.destroy()), GRACE_PERIOD_MS).unref();
    });
});
