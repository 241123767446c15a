import { useState } from 'react';
import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connection/slice';
import Button from './Button';
import ConfirmDialog from './ConfirmDialog';

/** A destructive button that asks first. `onConfirm` returns a promise. */
export default function DeleteButton({ label, onConfirm, ...dialogProps }) {
    const isOnline = useSelector(selectIsOnline);
    const [isConfirming, setIsConfirming] = useState(false);
    const [isDeleting, setIsDeleting] = useState(false);

    async function handleConfirm() {
        setIsDeleting(true);
        await onConfirm();
        setIsDeleting(false);
        setIsConfirming(false);
    }

    return (
        <>
            <Button
                label={label}
                variant="destructive"
                disabled={!isOnline}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmDialog
                visible={isConfirming}
                confirmLabel="Delete"
                isDestructive
                isLoading={isDeleting}
                onConfirm={handleConfirm}
                onClose={() => setIsConfirming(false)}
                {...dialogProps}
            />
        </>
    );
}
