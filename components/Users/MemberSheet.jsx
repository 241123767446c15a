import { useWatch } from 'react-hook-form';
import { COLORS } from '../../constants/colors';
import { useApiAction } from '../../hooks/useApiAction';
import { useApiForm } from '../../hooks/useApiForm';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import { useRemoveMemberMutation, useUpdateMemberMutation } from '../../store/members/endpoints';
import { describeRevocations } from '../../utils/members';
import DeleteButton from '../DeleteButton';
import InlineMessage from '../InlineMessage';
import Notice from '../Notice';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';
import AccessFields from './AccessFields';

// A longer name would wrap the button's label.
const MAX_LABEL_NAME_LENGTH = 14;

function RemoveMemberButton({ site, member, revocations, onRemove }) {
    const runAction = useApiAction();
    const [removeMember] = useRemoveMemberMutation();
    const { isSelf, displayName } = member;
    const siteLabel = site.name.length > MAX_LABEL_NAME_LENGTH ? 'this site' : site.name;

    async function handleConfirm() {
        const request = removeMember({ siteId: site.id, memberId: member.id });
        if (await runAction(request, isSelf ? `You left ${site.name}` : `${displayName} removed`)) {
            onRemove();
        }
    }

    return (
        <DeleteButton
            label={isSelf ? `Leave ${siteLabel}` : `Remove from ${siteLabel}`}
            title={isSelf ? `Leave ${site.name}?` : `Remove ${displayName}?`}
            message={`${isSelf ? 'You' : 'They'} lose access straight away. ${revocations || 'No access codes are affected.'}`}
            confirmLabel={isSelf ? 'Leave' : 'Remove'}
            onConfirm={handleConfirm}
        />
    );
}

function MemberForm({ site, member, onClose }) {
    const [updateMember] = useUpdateMemberMutation();

    async function handleSubmit(values) {
        await updateMember({ siteId: site.id, memberId: member.id, ...values }).unwrap();
        onClose();
    }

    const form = useApiForm({
        // Follows a change that another manager saves, except in fields that were edited here.
        values: { level: member.level, canArm: member.canArm, lockIds: member.lockIds },
        resetOptions: { keepDirtyValues: true },
        onSubmit: handleSubmit,
    });
    const level = useWatch({ control: form.control, name: 'level' });
    const { isDirty } = form.formState;
    useSheetGuard(isDirty);

    const revocations = describeRevocations(member);
    const isSelfDemotion = member.isSelf && level !== member.level;

    return (
        <>
            <AccessFields control={form.control} site={site} />
            {level === 'user' && revocations !== '' && (
                <InlineMessage icon="alert-circle" color={COLORS.warning}>
                    {revocations}
                </InlineMessage>
            )}
            {isSelfDemotion && (
                <InlineMessage icon="alert-circle" color={COLORS.warning}>
                    You will not be able to change your own level back.
                </InlineMessage>
            )}
            <SubmitButton form={form} label="Save" disabled={!isDirty} />
            <RemoveMemberButton
                site={site}
                member={member}
                revocations={revocations}
                onRemove={onClose}
            />
        </>
    );
}

/** @param member A member with the flags `isSelf` and `isOnlyAdmin`. */
export default function MemberSheet({ visible, site, member, onClose }) {
    return (
        <Sheet
            visible={visible}
            title={member.displayName}
            subtitle={member.email}
            onClose={onClose}
        >
            {member.isOnlyAdmin ? (
                <Notice
                    icon="shield-account-outline"
                    color={COLORS.actionText}
                    title="You are the only admin"
                    message="A site needs one. Make someone else an admin before you change your level or leave."
                />
            ) : (
                <MemberForm key={member.id} site={site} member={member} onClose={onClose} />
            )}
        </Sheet>
    );
}
