import { setTimeout as delay } from 'node:timers/promises';
import nodemailer from 'nodemailer';
import { SECOND_MS } from '../time.js';
import { renderMail } from './renderMail.js';

const SMTP_TIMEOUT_MS = 20 * SECOND_MS;
/** Limits a whole delivery. nodemailer's timeouts limit only each wait within it. */
export const DELIVERY_TIMEOUT_MS = 45 * SECOND_MS;

const isRecipientRejected = (error) => error.command === 'RCPT TO' && error.responseCode >= 500;

/** Settles as `delivery` does, unless it times out or `signal` aborts. nodemailer takes no signal. */
async function waitForDelivery(delivery, signal) {
    const timerController = new AbortController();
    const timeout = delay(DELIVERY_TIMEOUT_MS, undefined, {
        signal: AbortSignal.any([signal, timerController.signal]),
    }).then(() => {
        throw new Error(`Delivery took longer than ${DELIVERY_TIMEOUT_MS} ms`);
    });
    await Promise.race([delivery, timeout]).finally(() => timerController.abort());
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
            await waitForDelivery(transport.sendMail(renderMail(mail, settings)), abortSignal);
        } catch (error) {
            if (!isRecipientRejected(error)) throw error;
            logger.warn({ err: error }, 'The SMTP server rejected the recipient; not retrying');
        }
    }

    return { sendMail };
}
