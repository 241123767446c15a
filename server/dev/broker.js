import { once } from 'node:events';
import { createServer } from 'node:net';
import { promisify } from 'node:util';
import { Aedes } from 'aedes';

export async function startBroker({ host = '127.0.0.1', port = 0 } = {}) {
    const aedes = await Aedes.createBroker();
    const server = createServer({ noDelay: true }, aedes.handle);
    await once(server.listen(port, host), 'listening');

    async function stop() {
        server.close();
        await promisify(aedes.close.bind(aedes))();
    }

    return { url: `mqtt://${host}:${server.address().port}`, aedes, stop };
}
