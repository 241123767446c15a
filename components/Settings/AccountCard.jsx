import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectUser, signOutRequested } from '../../store/session/slice';
import Avatar from '../Avatar';
import ConfirmDialog from '../ConfirmDialog';
import Row from '../Row';
import RowGroup from '../RowGroup';
import TextButton from '../TextButton';

export default function AccountCard() {
    const dispatch = useDispatch();
    const user = useSelector(selectUser);
    const isCompact = useIsCompact();
    const [isConfirming, setIsConfirming] = useState(false);
    if (!user) return null;

    return (
        <>
            <RowGroup>
                <Row
                    leading={!isCompact && <Avatar name={user.displayName} />}
                    title={user.displayName}
                    subtitle={user.email}
                    trailing={
                        <TextButton
                            label="Sign out"
                            color={COLORS.error}
                            onPress={() => setIsConfirming(true)}
                        />
                    }
                />
            </RowGroup>
            <ConfirmDialog
                visible={isConfirming}
                title="Sign out of Palisade?"
                message="This phone will stop showing alerts. Schedules and rules keep running."
                confirmLabel="Sign out"
                isDestructive
                onConfirm={() => dispatch(signOutRequested())}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
