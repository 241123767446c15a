import { useSelector } from 'react-redux';
import { useItemSheet } from '../../hooks/useItemSheet';
import { useListUsersQuery } from '../../store/members/endpoints';
import { selectUser } from '../../store/session/slice';
import { canManageLevel } from '../../utils/members';
import InvitationSheet from './InvitationSheet';
import MemberSheet from './MemberSheet';
import UserList from './UserList';

// Codes and invitations expire without an event, so each visit loads them again.
const QUERY_OPTIONS = { refetchOnMountOrArgChange: true };

function addMemberFlags(members, userId) {
    const adminCount = members.filter(({ level }) => level === 'admin').length;
    return members.map((member) => ({
        ...member,
        isSelf: member.userId === userId,
        isOnlyAdmin: member.level === 'admin' && adminCount === 1,
    }));
}

export default function SiteUsers({ site, onInvite }) {
    const userId = useSelector((state) => selectUser(state)?.id);
    const query = useListUsersQuery({ siteId: site.id }, QUERY_OPTIONS);
    const sheet = useItemSheet();

    const members = addMemberFlags(query.currentData?.members ?? [], userId);
    const invitations = query.currentData?.invitations ?? [];
    const currentItem = [...members, ...invitations].find(({ id }) => id === sheet.item?.id);
    const item = currentItem ?? sheet.item;
    const isEditable = Boolean(currentItem) && canManageLevel(site.permissions, item.level);
    const sheetProps = { site, visible: sheet.visible && isEditable, onClose: sheet.close };

    return (
        <>
            <UserList
                site={site}
                query={query}
                members={members}
                invitations={invitations}
                onSelect={sheet.open}
                onInvite={onInvite}
            />
            {item?.userId && <MemberSheet member={item} {...sheetProps} />}
            {item?.expiresAt && <InvitationSheet invitation={item} {...sheetProps} />}
        </>
    );
}
