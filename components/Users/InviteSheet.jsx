import { useDispatch } from 'react-redux';
import { useApiForm } from '../../hooks/useApiForm';
import { useSheetGuard } from '../../hooks/useSheetGuard';
import { useCreateInvitationMutation } from '../../store/members/endpoints';
import { toastShown } from '../../store/toast/slice';
import { EMAIL_RULES } from '../../utils/members';
import Sheet from '../Sheet';
import SubmitButton from '../SubmitButton';
import TextField from '../TextField';
import AccessFields from './AccessFields';

function InviteForm({ site, onClose }) {
    const dispatch = useDispatch();
    const [createInvitation] = useCreateInvitationMutation();

    async function handleSubmit({ email, ...access }) {
        const input = { siteId: site.id, email: email.trim(), ...access };
        const invitation = await createInvitation(input).unwrap();
        const title =
            invitation.status === 'accepted' ? `Added to ${site.name}` : 'Invitation sent';
        dispatch(toastShown({ tone: 'success', title, message: invitation.email }));
        onClose();
    }

    const form = useApiForm({
        defaultValues: { email: '', level: 'user', canArm: false, lockIds: [] },
        onSubmit: handleSubmit,
    });
    useSheetGuard(form.formState.isDirty);

    return (
        <>
            <TextField
                control={form.control}
                name="email"
                rules={EMAIL_RULES}
                label="E-mail address"
                hint="They have seven days to sign in with this address."
                inputMode="email"
                autoCapitalize="none"
                autoComplete="off"
                autoCorrect={false}
            />
            <AccessFields control={form.control} site={site} />
            <SubmitButton form={form} label="Send invitation" icon="send" />
        </>
    );
}

export default function InviteSheet({ visible, site, onClose }) {
    return (
        <Sheet visible={visible} title="Invite someone" subtitle={site.name} onClose={onClose}>
            <InviteForm site={site} onClose={onClose} />
        </Sheet>
    );
}
