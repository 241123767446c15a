import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

/** Connects as `user`, and resolves after the replay. The socket closes when the test ends. */
export async function connectSocket(server, user, lastEventIds) {
    const socket = io(server.url, {
        auth: { token: user.token, lastEventIds },
        transports: ['websocket'],
        reconnectionDelay: 50,
        forceNew: true,
    });
    server.cleanupCallbacks.push(() => socket.close());
    const messages = [];
    socket.onAny((name, payload) => messages.push({ name, payload }));

    const getPayloads = (name) =>
        messages.filter((message) => message.name === name).map(({ payload }) => payload);
    const waitForPayload = (name, isMatch = () => true) =>
        waitUntil(() => getPayloads(name).find(isMatch));

    await waitForPayload('replay:end');
    return { socket, messages, getPayloads, waitForPayload };
}
