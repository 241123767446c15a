import { router } from 'expo-router';
import Button from '../Button';
import EmptyState from '../EmptyState';

export default function EmptyLocks({ site, onClose }) {
    const { canManageDevices } = site.permissions;

    function handlePair() {
        onClose();
        router.push(`/sites/${site.id}/pair-device`);
    }

    return (
        <EmptyState
            icon="lock-plus-outline"
            title="No locks on this site"
            message={`A code opens a smart padlock or a key box. ${canManageDevices ? 'Pair one first.' : 'Ask an admin to pair one.'}`}
        >
            {canManageDevices && <Button label="Pair a lock" icon="plus" onPress={handlePair} />}
        </EmptyState>
    );
}
