import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useState } from 'react';
import DiscardDialog from './DiscardDialog';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

/** Asks before the user goes back from a form screen that `hasUnsavedChanges`. */
export default function LeaveGuard({ hasUnsavedChanges }) {
    const navigation = useNavigation();
    const [blockedAction, setBlockedAction] = useState(null);

    usePreventRemove(hasUnsavedChanges, ({ data: { action } }) => {
        if (BACK_ACTION_TYPES.includes(action.type)) setBlockedAction(action);
        else navigation.dispatch(action);
    });

    function handleDiscard() {
        setBlockedAction(null);
        navigation.dispatch(blockedAction);
    }

    return (
        <DiscardDialog
            visible={blockedAction !== null}
            onConfirm={handleDiscard}
            onClose={() => setBlockedAction(null)}
        />
    );
}
