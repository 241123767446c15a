import { useState } from 'react';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { useApiAction } from '../../hooks/useApiAction';
import { useRevokeAccessCodeMutation } from '../../store/accessCodes/endpoints';
import { selectIsOnline } from '../../store/connection/slice';
import ConfirmDialog from '../ConfirmDialog';
import TextButton from '../TextButton';

export default function RevokeCodeButton({ siteId, accessCode }) {
    const { id: accessCodeId, label, lockName } = accessCode;
    const isOnline = useSelector(selectIsOnline);
    const runAction = useApiAction();
    const [revokeAccessCode, { isLoading }] = useRevokeAccessCodeMutation();
    const [isConfirming, setIsConfirming] = useState(false);
    const codeName = label ? `the code for ${label}` : 'this code';

    async function handleConfirm() {
        await runAction(revokeAccessCode({ siteId, accessCodeId }), 'Code revoked');
        setIsConfirming(false);
    }

    return (
        <>
            <TextButton
                label="Revoke"
                aria-label={`Revoke ${codeName}`}
                color={COLORS.error}
                disabled={!isOnline}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmDialog
                visible={isConfirming}
                title={`Revoke ${codeName}?`}
                message={`It will no longer open ${lockName}. This cannot be undone.`}
                confirmLabel="Revoke"
                isDestructive
                isLoading={isLoading}
                onConfirm={handleConfirm}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
