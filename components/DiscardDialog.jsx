import ConfirmDialog from './ConfirmDialog';

export default function DiscardDialog(dialogProps) {
    return (
        <ConfirmDialog
            title="Discard your changes?"
            message="What you entered has not been saved."
            confirmLabel="Discard"
            cancelLabel="Keep editing"
            isDestructive
            {...dialogProps}
        />
    );
}
