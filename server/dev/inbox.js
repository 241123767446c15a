import { randomUUID } from 'node:crypto';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

const CLOSE_TIMEOUT_MS = 100;

/** Starts an SMTP server that keeps every message in memory and delivers none. */
export async function startInbox({ host = '127.0.0.1', port = 0, logger }) {
    const messages = [];

    async function storeMessage(stream, { envelope }) {
        const mail = await simpleParser(stream);
        messages.unshift({
            id: randomUUID(),
            receivedAt: new Date(),
            from: mail.from?.text ?? '',
            to: envelope.rcptTo.map(({ address }) => address),
            subject: mail.subject ?? '',
            text: mail.text ?? '',
            html: mail.html || null,
        });
    }

    const smtpServer = new SMTPServer({
        disabledCommands: ['AUTH', 'STARTTLS'],
        disableReverseLookup: true,
        closeTimeout: CLOSE_TIMEOUT_MS,
        onData: (stream, session, done) => storeMessage(stream, session).then(() => done(), done),
    });
    await new Promise((resolve, reject) => {
        smtpServer.once('error', reject);
        smtpServer.listen(port, host, resolve);
    });
    smtpServer.on('error', (error) => logger.warn({ err: error }, 'SMTP connection failed'));

    return {
        url: `smtp://${host}:${smtpServer.server.address().port}`,
        /** Returns the messages, newest first. */
        getMessages: () => [...messages],
        stop: () => new Promise((resolve) => smtpServer.close(resolve)),
    };
}
