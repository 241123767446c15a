import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useListUsersQuery } from '../../store/members/endpoints';
import { selectUser } from '../../store/session/slice';
import { canManageLevel } from '../../utils/members';
import QueryContent from '../QueryContent';
import ScrollContent from '../ScrollContent';
import InvitationSheet from './InvitationSheet';
import MemberSheet from './MemberSheet';
import UserList from './UserList';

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
    // Codes and invitations expire without an event, so each visit loads them again.
    const query = useListUsersQuery({ siteId: site.id }, { refetchOnMountOrArgChange: true });
    // Outlives `isSheetOpen`, so that a closing sheet keeps its content.
    const [selectedItem, setSelectedItem] = useState(null);
    const [isSheetOpen, setIsSheetOpen] = useState(false);

    if (!query.currentData) {
        return (
            <ScrollContent>
                <QueryContent query={query} subject="the users" />
            </ScrollContent>
        );
    }

    const members = addMemberFlags(query.currentData.members, userId);
    const { invitations } = query.currentData;
    const currentItem = [...members, ...invitations].find(({ id }) => id === selectedItem?.id);
    const item = currentItem ?? selectedItem;
    const sheetProps = {
        site,
        visible:
            isSheetOpen && Boolean(currentItem) && canManageLevel(site.permissions, item.level),
        onClose: () => setIsSheetOpen(false),
    };

    function handleSelect(pressedItem) {
        setSelectedItem(pressedItem);
        setIsSheetOpen(true);
    }

    return (
        <>
            <UserList
                site={site}
                members={members}
                invitations={invitations}
                onSelect={handleSelect}
                onInvite={onInvite}
                onRefresh={query.refetch}
            />
            {item?.userId && <MemberSheet member={item} {...sheetProps} />}
            {item?.expiresAt && <InvitationSheet invitation={item} {...sheetProps} />}
        </>
    );
}
