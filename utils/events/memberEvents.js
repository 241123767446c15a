import { LEVELS } from '../../constants/levels';
import { describeAccess } from '../members';

export const MEMBER_EVENTS = {
    memberAdded: ({ details }) => ({
        title: `${details.memberName} joined as ${LEVELS[details.level].label}`,
        icon: 'account-plus-outline',
    }),
    memberChanged: ({ details }) => ({
        title: `Access changed for ${details.memberName}`,
        note: describeAccess(details),
        icon: 'account-edit-outline',
    }),
    memberRemoved: ({ details }) => ({
        title: `${details.memberName} removed`,
        icon: 'account-minus-outline',
    }),
    invitationSent: ({ details }) => ({
        title: `${LEVELS[details.level].label} invitation sent`,
        icon: 'email-fast-outline',
    }),
    invitationCancelled: ({ details }) => ({
        title: `${LEVELS[details.level].label} invitation cancelled`,
        icon: 'email-remove-outline',
    }),
};
