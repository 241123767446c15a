import { startMonitoredConnection } from '../database/monitoredConnection.js';

const LEADER_LOCK_ID = 1;

/**
 * Calls `startWork` while this instance holds the leader lock, and stops that work when the lock's
 * connection fails. PostgreSQL ends the session of a hung leader, which frees the lock.
 */
export function startLeaderElection(context, startWork) {
    let work;
    return startMonitoredConnection(context, {
        onConnect: (client) => client.query("SET idle_session_timeout = '3s'"),
        async onPing(client) {
            if (work) return client.query('SELECT 1');
            const { rows } = await client.query('SELECT pg_try_advisory_lock($1) AS is_locked', [
                LEADER_LOCK_ID,
            ]);
            if (rows[0].is_locked) {
                context.logger.info('This instance is now the leader');
                work = startWork();
            }
        },
        async onDisconnect() {
            await work?.stop();
            work = undefined;
        },
    });
}
