import { formatMailTime } from '../mail/formatMailTime.js';

const LEVEL_LABELS = { admin: 'Admin', manager: 'Manager', user: 'User' };
const ACCESS_DESCRIPTIONS = {
    admin: 'Use and set up everything on the site',
    manager: 'Arm and disarm, open every lock, make access codes and manage users',
};

function describeAccess({ level, canArm, lockIds }, devices) {
    if (level !== 'user') return ACCESS_DESCRIPTIONS[level];
    const locks = devices.filter(({ id }) => lockIds.includes(id));
    const activities = [
        'See the site',
        ...(canArm ? ['arm and disarm'] : []),
        ...locks.map(({ name }) => `open ${name}`),
    ];
    return activities.join(', ');
}

/** @returns {import('../mail/mailQueue.js').Mail} */
export function createInvitationMail({ site, devices }, invitation, inviterName) {
    const isPending = invitation.status === 'pending';
    const heading = `${inviterName} ${isPending ? 'invited' : 'added'} you to ${site.name}`;
    const pendingParagraphs = [
        'Palisade is the app for this site’s CCTV, locks and sensors.',
        `To accept, install it on your phone and sign in as ${invitation.email}.`,
    ];
    const expiry = ['Accept by', formatMailTime(invitation.expiresAt, site.timeZone)];

    return {
        jobKey: invitation.id,
        to: invitation.email,
        kind: 'invitation',
        subject: `${heading} on Palisade`,
        heading,
        paragraphs: isPending ? pendingParagraphs : ['The site is already in your list.'],
        details: [
            ['Level', LEVEL_LABELS[invitation.level]],
            ['You can', describeAccess(invitation, devices)],
            ...(isPending ? [expiry] : []),
        ],
        siteId: site.id,
        footer: `If you were not expecting this, tell ${inviterName} or ignore this e-mail.`,
    };
}
