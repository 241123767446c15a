import { Server } from 'socket.io';

/**
 * A small stand-in for the server's Socket.IO side, attached to `httpServer`. While it is silent,
 * commands get no answer until `timeOutCommands` is called.
 */
export function startFakeRealtimeServer(httpServer) {
    const io = new Server(httpServer, { serveClient: false });
    const handshakes = [];
    const events = [];
    const unansweredCommands = [];
    let isSilent = false;
    let isReachable = true;

    function findMissedEvents(lastEventIds = {}) {
        return Object.entries(lastEventIds).flatMap(([siteId, lastEventId]) => {
            const siteEvents = events.filter((event) => event.siteId === siteId);
            return siteEvents.slice(siteEvents.findIndex(({ id }) => id === lastEventId) + 1);
        });
    }

    io.on('connection', (socket) => {
        if (!isReachable) return socket.conn.close();
        handshakes.push(socket.handshake.auth);
        findMissedEvents(socket.handshake.auth.lastEventIds).forEach((event) =>
            socket.emit('event:new', event),
        );
        socket.emit('replay:end', { shouldReloadFeed: false, serverTime: new Date() });
    });

    function settleCommands(outcome) {
        for (const { command, onSettle } of unansweredCommands.splice(0)) {
            const settledCommand = { ...command, ...outcome };
            io.emit('command:update', settledCommand);
            onSettle(settledCommand);
        }
    }

    return {
        handshakes,
        /** Every emitted event, oldest first. */
        events,
        emit: (name, payload) => io.emit(name, payload),
        emitEvent(event) {
            events.push(event);
            io.emit('event:new', event);
        },
        /** Announces `command`, and calls `onSettle` with it once it has its final status. */
        runCommand(command, onSettle) {
            io.emit('command:update', command);
            unansweredCommands.push({ command, onSettle });
            if (!isSilent) settleCommands({ status: 'confirmed' });
        },
        confirmCommands: () => settleCommands({ status: 'confirmed' }),
        failCommands: (errorMessage) => settleCommands({ status: 'failed', errorMessage }),
        timeOutCommands: () => settleCommands({ status: 'timeout' }),
        setSilent(value) {
            isSilent = value;
        },
        setReachable(value) {
            isReachable = value;
            if (!isReachable) io.sockets.sockets.forEach((socket) => socket.conn.close());
        },
        stop: () => io.close(),
    };
}
