import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { useApiAction } from '../../hooks/useApiAction';
import { useSiteDevices } from '../../hooks/useSiteDevices';
import { selectIsOnline } from '../../store/connection/slice';
import {
    useCancelInvitationMutation,
    useResendInvitationMutation,
} from '../../store/members/endpoints';
import { describeAccess } from '../../utils/members';
import { joinParts } from '../../utils/text';
import { formatDateTime, formatForeignTimeZone } from '../../utils/time';
import Button from '../Button';
import DeleteButton from '../DeleteButton';
import Row from '../Row';
import RowGroup from '../RowGroup';
import Sheet from '../Sheet';

export default function InvitationSheet({ visible, site, invitation, onClose }) {
    const isOnline = useSelector(selectIsOnline);
    const runAction = useApiAction();
    const [resendInvitation, { isLoading }] = useResendInvitationMutation();
    const [cancelInvitation] = useCancelInvitationMutation();
    const locks = useSiteDevices(site.id, ({ id }) => invitation.lockIds.includes(id));
    const ids = { siteId: site.id, invitationId: invitation.id };
    const isExpired = invitation.status === 'expired';

    async function runAndClose(request, successTitle) {
        if (await runAction(request, successTitle)) onClose();
    }

    return (
        <Sheet visible={visible} title="Invitation" subtitle={invitation.email} onClose={onClose}>
            <RowGroup>
                <Row
                    icon="account-outline"
                    title="Invited as"
                    subtitle={describeAccess(invitation)}
                />
                {locks.length > 0 && (
                    <Row
                        icon="lock-outline"
                        title="Can open"
                        subtitle={locks.map(({ name }) => name).join(', ')}
                    />
                )}
                <Row
                    icon="clock-outline"
                    iconColor={isExpired ? COLORS.warning : undefined}
                    title={isExpired ? 'Expired' : 'Valid until'}
                    subtitle={joinParts(
                        formatDateTime(invitation.expiresAt, site.timeZone),
                        formatForeignTimeZone(invitation.expiresAt, site.timeZone),
                    )}
                />
            </RowGroup>
            <Button
                label="Re-send"
                icon="send"
                isLoading={isLoading}
                disabled={!isOnline}
                onPress={() => runAndClose(resendInvitation(ids), 'Invitation sent again')}
            />
            <DeleteButton
                label="Cancel invitation"
                title="Cancel this invitation?"
                message={`${invitation.email} will not be able to join ${site.name}.`}
                confirmLabel="Yes, cancel it"
                cancelLabel="Keep it"
                onConfirm={() => runAndClose(cancelInvitation(ids), 'Invitation cancelled')}
            />
        </Sheet>
    );
}
