import { SectionList, StyleSheet } from 'react-native';
import { COLORS } from '../../constants/colors';
import { useListPadding } from '../../hooks/useListPadding';
import { canManageLevel, describeAccess } from '../../utils/members';
import { formatCount, joinParts } from '../../utils/text';
import Avatar from '../Avatar';
import Button from '../Button';
import EmptyState from '../EmptyState';
import GroupItem from '../GroupItem';
import ListSectionLabel from '../ListSectionLabel';
import PullToRefresh from '../PullToRefresh';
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
    const isExpired = invitation.status === 'expired';
    return (
        <Row
            icon={isExpired ? 'email-alert-outline' : 'email-outline'}
            iconColor={isExpired ? COLORS.warning : COLORS.neutral}
            title={invitation.email}
            subtitle={joinParts(isExpired && 'Expired', describeAccess(invitation))}
            onPress={onPress}
        />
    );
}

export default function UserList({ site, members, invitations, onSelect, onInvite, onRefresh }) {
    const padding = useListPadding();
    const sections = [
        {
            key: 'members',
            title: formatCount(members.length, 'member'),
            data: members,
            ItemRow: MemberRow,
        },
        { key: 'invitations', title: 'Invited', data: invitations, ItemRow: InvitationRow },
    ].filter(({ data }) => data.length > 0);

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
        <SectionList
            sections={sections}
            renderItem={renderItem}
            renderSectionHeader={({ section }) => (
                <ListSectionLabel isFirst={section.key === 'members'}>
                    {section.title}
                </ListSectionLabel>
            )}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={padding}
            refreshControl={<PullToRefresh onRefresh={onRefresh} />}
            ListFooterComponent={members.length + invitations.length === 1 ? soleMemberState : null}
            ListFooterComponentStyle={styles.footer}
        />
    );
}

const styles = StyleSheet.create({
    footer: { flexGrow: 1 },
});
