import { COLORS } from '../../constants/colors';
import { joinParts } from '../text';
import { formatTime } from '../time';
import { describeCause } from './describeCause';

const NOTE_BY_REJECTION_REASON = {
    wrong: 'Wrong code',
    early: 'The code is not valid yet',
    expired: 'The code has expired',
    revoked: 'The code was revoked',
    stale: "It arrived too late, or the lock's clock is wrong",
    blocked: 'The keypad is blocked',
};

const describeCodeChange = (event, pastTenseVerb) => ({
    title: `${event.deviceName} code ${pastTenseVerb}`,
    cause: joinParts(describeCause(event), event.details.codeLabel),
    icon: 'dialpad',
});

export const ACCESS_CODE_EVENTS = {
    accessCodeGenerated: (event) => describeCodeChange(event, 'generated'),
    accessCodeRevoked: (event) => ({ ...describeCodeChange(event, 'revoked'), icon: 'cancel' }),
    accessCodeRejected: ({ deviceName, details }) => ({
        title: `${deviceName} rejected a code`,
        note: NOTE_BY_REJECTION_REASON[details.reason],
        icon: 'dialpad',
        color: COLORS.warning,
    }),
    accessCodeKeypadBlocked: ({ deviceName, details }, site) => ({
        title: `${deviceName} keypad blocked`,
        note: `Until ${formatTime(details.blockedUntil, site.timeZone)}, after ${details.wrongCodeCount} wrong codes`,
        icon: 'lock-alert-outline',
        color: COLORS.error,
    }),
};
