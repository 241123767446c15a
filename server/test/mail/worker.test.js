import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { startMailWorker } from '../../src/mail/mailWorker.js';
import { LOCK_TIMEOUT_MS, unlockAbandonedMail } from '../../src/mail/unlockAbandonedMail.js';
import { createSite } from '../support/fixtures.js';
import { createInvitation } from '../support/invitations.js';
import {
    createMailContext,
    deliverMail,
    runMailJobs,
    startTestInbox,
} from '../support/mailServer.js';
import { useTestServer } from '../support/testServer.js';
import { waitUntil } from '../support/waitUntil.js';

const server = useTestServer();

async function startFaultySmtpServer(handlers) {
    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: 1,
        ...handlers,
    });
    await once(smtpServer.listen(0, '127.0.0.1'), 'listening');
    const stop = () => new Promise((resolve) => smtpServer.close(resolve));
    return { url: `smtp://127.0.0.1:${smtpServer.server.address().port}`, stop };
}

async function startWorkerWithInbox() {
    const inbox = await startTestInbox(server);
    const worker = startMailWorker(createMailContext(server, inbox.url));
    server.cleanupCallbacks.push(worker.stop);
    return inbox;
}

/** Queues a mail that another worker began to send `ageMs` ago. */
async function queueLockedMail(ageMs) {
    await createInvitation(await createSite(server));
    await server.context.pool.query(
        `UPDATE graphile_worker._private_jobs
         SET locked_by = 'other-worker', locked_at = now() - $1 * interval '1 millisecond'`,
        [ageMs],
    );
}

test('the worker delivers a mail that is queued while it runs', async () => {
    const inbox = await startWorkerWithInbox();

    await createInvitation(await createSite(server));

    assert.match((await waitUntil(() => inbox.getMessages()[0])).subject, /invited you/);
});

test('the worker installs no signal handler', async () => {
    const listenerCount = process.listenerCount('SIGTERM');
    const inbox = await startWorkerWithInbox();

    await createInvitation(await createSite(server));
    await waitUntil(() => inbox.getMessages()[0]);

    assert.equal(process.listenerCount('SIGTERM'), listenerCount);
});

test('a mail is retried after the mail server was down', async () => {
    const smtpServer = await startFaultySmtpServer();
    await smtpServer.stop();
    await createInvitation(await createSite(server));

    await runMailJobs(server, smtpServer.url);

    assert.equal((await deliverMail(server)).length, 1);
});

for (const [responseCode, retryCount] of [
    [451, 1],
    [550, 0],
]) {
    test(`a recipient refused with ${responseCode} leaves ${retryCount} mail to retry`, async () => {
        const smtpServer = await startFaultySmtpServer({
            onRcptTo: (address, session, done) =>
                done(Object.assign(new Error('Refused'), { responseCode })),
        });
        server.cleanupCallbacks.push(smtpServer.stop);
        await createInvitation(await createSite(server));

        await runMailJobs(server, smtpServer.url);

        assert.equal((await deliverMail(server)).length, retryCount);
    });
}

test('stopping abandons a delivery that hangs, and keeps its mail', async () => {
    let isDelivering = false;
    const smtpServer = await startFaultySmtpServer({ onRcptTo: () => (isDelivering = true) });
    server.cleanupCallbacks.push(smtpServer.stop);
    await createInvitation(await createSite(server));
    const worker = startMailWorker(createMailContext(server, smtpServer.url));
    await waitUntil(() => isDelivering);

    await worker.stop();

    const { rows } = await server.context.pool.query('SELECT last_error FROM graphile_worker.jobs');
    assert.match(rows[0].last_error, /abort/i);
    assert.equal((await deliverMail(server)).length, 1);
});

test('the worker delivers a mail that a crashed instance was sending', async () => {
    await queueLockedMail(LOCK_TIMEOUT_MS);

    const inbox = await startWorkerWithInbox();

    assert.match((await waitUntil(() => inbox.getMessages()[0])).subject, /invited you/);
});

test('a mail that another instance is sending is not sent again', async () => {
    await queueLockedMail(0);

    await unlockAbandonedMail(server.context);

    assert.deepEqual(await deliverMail(server), []);
});
