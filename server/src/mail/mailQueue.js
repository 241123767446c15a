import { queryRow, queryRows } from '../database/query.js';

/**
 * @typedef {object} Mail Every text field is plain text.
 * @property {string} to
 * @property {string} subject
 * @property {'alert' | 'invitation'} kind
 * @property {string} heading
 * @property {string[]} paragraphs
 * @property {[string, string][]} details Label and value pairs.
 * @property {string} siteId The site that the mail's button opens.
 * @property {string} footer
 * @property {string} [jobKey] Replaces an unsent mail that has the same key.
 */

/** Queues one job for each `Mail`. The jobs exist only if the transaction of `client` commits. */
export async function queueMails(client, mails) {
    await queryRows(
        client,
        `SELECT graphile_worker.add_job('sendMail', mail, job_key => mail ->> 'jobKey')
         FROM json_array_elements($1) AS mail`,
        [JSON.stringify(mails)],
    );
}

export async function removeQueuedMail(client, jobKey) {
    await queryRow(client, 'SELECT graphile_worker.remove_job($1)', [jobKey]);
}
