import { io } from 'socket.io-client';

const CONNECT_TIMEOUT_MS = 6000;
const MAX_RECONNECT_DELAY_MS = 4000;

/** `getAuth` is called for each handshake, so that every reconnect sends current values. */
export function connectSocket(apiUrl, getAuth) {
    const socket = io(apiUrl, {
        transports: ['websocket'],
        forceNew: true,
        timeout: CONNECT_TIMEOUT_MS,
        reconnectionDelayMax: MAX_RECONNECT_DELAY_MS,
        auth: (sendAuth) => sendAuth(getAuth()),
    });
    return { socket, close: () => socket.offAny().off().disconnect() };
}
