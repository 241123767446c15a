import nodemailer from 'nodemailer';
import { renderMail } from './renderMail.js';

const SMTP_TIMEOUT_MS = 20_000;

const isRecipientRejected = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;

/** Settles as `promise` does, or rejects when `signal` aborts. nodemailer takes no signal. */
function rejectOnAbort(promise, signal) {
    return new Promise((resolve, reject) => {
        const handleAbort = () => reject(signal.reason);
        signal.addEventListener('abort', handleAbort);
        promise
            .then(resolve, reject)
            .finally(() => signal.removeEventListener('abort', handleAbort));
    });
}

/** Returns a graphile-worker task list. A task that throws is retried with exponential back-off. */
export function createMailTasks({ settings, logger }) {
    const transport = nodemailer.createTransport({
        url: settings.smtpUrl,
        connectionTimeout: SMTP_TIMEOUT_MS,
        greetingTimeout: SMTP_TIMEOUT_MS,
        socketTimeout: SMTP_TIMEOUT_MS,
    });

    async function sendMail(mail, { abortSignal }) {
        try {
            await rejectOnAbort(transport.sendMail(renderMail(mail, settings)), abortSignal);
        } catch (error) {
            if (!isRecipientRejected(error)) throw error;
            logger.warn({ err: error }, 'The SMTP server rejected the recipient; not retrying');
        }
    }

    return { sendMail };
}
