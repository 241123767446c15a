import { runOnce } from 'graphile-worker';
import { startInbox } from '../../dev/inbox.js';
import { createWorkerOptions } from '../../src/mail/mailWorker.js';

/** Returns the server's context with `smtpUrl` as its mail server. */
export function createMailContext(server, smtpUrl) {
    return { ...server.context, settings: { ...server.context.settings, smtpUrl } };
}

/** Attempts every queued job once, without waiting for its back-off. */
export async function runMailJobs(server, smtpUrl) {
    await server.context.pool.query('UPDATE graphile_worker._private_jobs SET run_at = now()');
    await runOnce(createWorkerOptions(createMailContext(server, smtpUrl)));
}

/** Starts an SMTP server that stops when the test ends. */
export async function startTestInbox(server) {
    const inbox = await startInbox({ logger: server.context.logger });
    server.cleanupCallbacks.push(inbox.stop);
    return inbox;
}

/** Delivers the queued mail over SMTP, and returns the messages that arrived. */
export async function deliverMail(server) {
    const inbox = await startTestInbox(server);
    await runMailJobs(server, inbox.url);
    return inbox.getMessages();
}

export async function deliverMailAndListRecipients(server) {
    return (await deliverMail(server)).flatMap(({ to }) => to).sort();
}
