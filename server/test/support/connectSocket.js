import { io } from 'socket.io-client';
import { waitUntil } from './waitUntil.js';

/** Starts to connect with the handshake `auth`. The socket closes when the test ends. */
export function openSocket(server, auth) {
    const socket = io(server.url, {
        auth,
        transports: ['websocket'],
        reconnectionDelay: 50,
        forceNew: true,
    });
    server.cleanupCallbacks.push(() => socket.close());
    return socket;
}

/** Records the messages of `socket`, and resolves after its replay. */
async function recordMessages(socket) {
    const messages = [];
    socket.onAny((name, payload) => messages.push({ name, payload }));

    const getPayloads = (name) =>
        messages.filter((message) => message.name === name).map(({ payload }) => payload);
    const waitForPayload = (name, isMatch = () => true) =>
        waitUntil(() => getPayloads(name).find(isMatch));

    await waitForPayload('replay:end');
    return { socket, messages, getPayloads, waitForPayload };
}

export function connectSocket(server, { token }, lastEventIds) {
    return recordMessages(openSocket(server, { token, lastEventIds }));
}

export function connectPushGateway(server, { token }, alertsSince) {
    return recordMessages(openSocket(server, { token, isAlertsOnly: true, alertsSince }));
}
