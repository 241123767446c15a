import { useState } from 'react';
import { useSelector } from 'react-redux';
import { useApiAction } from '../../hooks/useApiAction';
import { useNow } from '../../hooks/useNow';
import { selectIsOnline } from '../../store/connection/slice';
import { useSaveScheduleOverrideMutation } from '../../store/schedule/endpoints';
import { describeSkip } from '../../utils/describeAmendment';
import Button from '../Button';
import ConfirmDialog from '../ConfirmDialog';

export default function SkipButton({ site, onSkipped }) {
    const { originalAt, action } = site.nextEvent;
    const isOnline = useSelector(selectIsOnline);
    const now = useNow();
    const runAction = useApiAction();
    const [saveOverride, { isLoading }] = useSaveScheduleOverrideMutation();
    const [isConfirming, setIsConfirming] = useState(false);

    async function handleConfirm() {
        const request = saveOverride({ siteId: site.id, originalAt, skipped: true });
        const isSkipped = await runAction(request);
        setIsConfirming(false);
        if (isSkipped) onSkipped();
    }

    return (
        <>
            <Button
                label="Skip this event"
                variant="secondary"
                disabled={!isOnline}
                onPress={() => setIsConfirming(true)}
            />
            <ConfirmDialog
                visible={isConfirming}
                title={`Skip ${action}ing?`}
                message={describeSkip(site, now)}
                confirmLabel="Skip"
                isLoading={isLoading}
                onConfirm={handleConfirm}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}
