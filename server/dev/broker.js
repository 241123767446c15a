import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { Aedes } from 'aedes';

export async function startBroker({ host = '127.0.0.1', port = 0 } = {}) {
    const aedes = await Aedes.createBroker({
        // Aedes forwards QoS 0 sooner than QoS 1, and discards a message that was overtaken as a
        // duplicate. With one message for each turn of the event loop, none is overtaken.
        authorizePublish: (client, packet, done) => setImmediate(done),
    });
    const server = createServer({ noDelay: true }, aedes.handle);
    await once(server.listen(port, host), 'listening');

    async function stop() {
        server.close();
        await promisify(aedes.close.bind(aedes))();
    }

    return { url: `mqtt://${host}:${server.address().port}`, aedes, stop };
}
