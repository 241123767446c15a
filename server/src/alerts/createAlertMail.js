import { formatMailTime } from '../mail/formatMailTime.js';

/** @returns {import('../mail/mailQueue.js').Mail} */
export function createAlertMail(alert, site, user) {
    return {
        to: user.email,
        kind: 'alert',
        subject: `${site.name}: ${alert.message}`,
        heading: alert.message,
        paragraphs: ['If you are dealing with this, acknowledge it in the app so others know.'],
        details: [
            ['Site', site.name],
            ['Time', formatMailTime(alert.createdAt, site.timeZone)],
        ],
        siteId: site.id,
        footer: 'Repeats in the next five minutes appear only in the app. Choose which alerts you get in Settings.',
    };
}
