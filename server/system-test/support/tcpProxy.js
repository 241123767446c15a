import { once } from 'node:events';
import { connect, createServer } from 'node:net';

/** Forwards a loopback port to the host of `targetUrl`. `url` is `targetUrl` through the proxy. */
export async function startTcpProxy(targetUrl, defaultPort) {
    const url = new URL(targetUrl);
    const target = { host: url.hostname, port: url.port || defaultPort, noDelay: true };
    const sockets = new Set();
    let mode = 'forwarding';

    function forward(source, destination) {
        sockets.add(source);
        source.on('data', (chunk) => destination.write(chunk));
        source.on('error', () => destination.destroy());
        source.on('close', () => {
            sockets.delete(source);
            destination.end();
        });
        if (mode === 'blackHole') source.pause();
    }

    const server = createServer({ noDelay: true }, (clientSocket) => {
        if (mode === 'cut') return clientSocket.resetAndDestroy();
        const targetSocket = connect(target);
        forward(clientSocket, targetSocket);
        forward(targetSocket, clientSocket);
    });
    await once(server.listen(0, '127.0.0.1'), 'listening');
    url.host = `127.0.0.1:${server.address().port}`;

    /** Closes every connection, and resets new ones. */
    function cut() {
        mode = 'cut';
        sockets.forEach((socket) => socket.destroy());
    }

    /** Keeps connections open and delivers nothing. Like TCP, `restore` delivers the backlog. */
    function blackHole() {
        mode = 'blackHole';
        sockets.forEach((socket) => socket.pause());
    }

    function restore() {
        mode = 'forwarding';
        sockets.forEach((socket) => socket.resume());
    }

    async function stop() {
        cut();
        await once(server.close(), 'close');
    }

    return { url: url.href, cut, blackHole, restore, stop };
}
