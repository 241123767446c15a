import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/colors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { canManageLevel, describeAccess } from '../../utils/members';
import { formatCount, joinParts } from '../../utils/text';
import Avatar from '../Avatar';
import Button from '../Button';
import EmptyState from '../EmptyState';
import GroupItem from '../GroupItem';
import QueryList from '../QueryList';
import Row from '../Row';

function MemberRow({ item: member, onPress }) {
    return (
        <Row
            leading={<Avatar name={member.displayName} />}
            title={member.isSelf ? `${member.displayName} (you)` : member.displayName}
            subtitle={describeAccess(member)}
            onPress={onPress}
        />
    );
}

function InvitationRow({ item: invitation, onPress }) {
    const isCompact = useIsCompact();
    const isExpired = invitation.status === 'expired';
    const icon = isExpired ? 'email-alert-outline' : 'email-outline';
    return (
        <Row
            icon={isCompact ? undefined : icon}
            iconColor={isExpired ? COLORS.warning : COLORS.neutral}
            title={invitation.email}
            subtitle={joinParts(isExpired && 'Expired', describeAccess(invitation))}
            onPress={onPress}
        />
    );
}

export default function UserList({ site, query, members, invitations, onSelect, onInvite }) {
    const sections = [
        {
            key: 'members',
            title: formatCount(members.length, 'member'),
            data: members,
            ItemRow: MemberRow,
        },
        { key: 'invitations', title: 'Invited', data: invitations, ItemRow: InvitationRow },
    ];

    function renderItem({ item, index, section: { data, ItemRow } }) {
        const isEditable = canManageLevel(site.permissions, item.level);
        return (
            <GroupItem isFirst={index === 0} isLast={index === data.length - 1}>
                <ItemRow item={item} onPress={isEditable ? () => onSelect(item) : undefined} />
            </GroupItem>
        );
    }

    const soleMemberState = (
        <EmptyState
            icon="account-multiple-plus-outline"
            title="Just you so far"
            message="Invite managers and keyholders, and choose what each of them can open."
        >
            <Button label="Invite by e-mail" icon="user-plus" onPress={onInvite} />
        </EmptyState>
    );

    return (
        <QueryList
            query={query}
            subject="the users"
            sections={sections}
            renderItem={renderItem}
            ListFooterComponent={members.length + invitations.length === 1 ? soleMemberState : null}
            ListFooterComponentStyle={styles.footer}
        />
    );
}

const styles = StyleSheet.create({
    footer: { flexGrow: 1 },
});
