import { LEVELS } from '../constants/levels';
import { formatCount, joinParts } from './text';

// The server makes the exact check, and its message appears on the same field.
const EMAIL_PATTERN = /^[^\s@,;]+@[^\s@,;]+\.[^\s@,;]+$/;

export const EMAIL_RULES = {
    validate: (email) =>
        EMAIL_PATTERN.test(email.trim()) || 'Enter one e-mail address, like name@example.com.',
};

export function canManageLevel(permissions, level) {
    return level === 'admin' ? permissions.canManageAdmins : permissions.canManageMembers;
}

/** "Manager", or "User · 1 lock · can arm". */
export function describeAccess({ level, canArm, lockIds, lockCount = lockIds.length }) {
    if (level !== 'user') return LEVELS[level].label;
    return joinParts(
        LEVELS.user.label,
        lockCount > 0 && formatCount(lockCount, 'lock'),
        canArm && 'can arm',
        lockCount === 0 && !canArm && 'view only',
    );
}

/** Says what ends with the member's permission to manage, or returns '' if nothing does. */
export function describeRevocations({ activeCodeCount, pendingInvitationCount, isSelf }) {
    const effects = [
        activeCodeCount > 0 && `revokes ${formatCount(activeCodeCount, 'access code')}`,
        pendingInvitationCount > 0 &&
            `cancels ${formatCount(pendingInvitationCount, 'invitation')}`,
    ].filter(Boolean);
    return effects.length > 0
        ? `This ${effects.join(' and ')} that ${isSelf ? 'you' : 'they'} created.`
        : '';
}
