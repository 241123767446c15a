import Button from '../Button';
import EmptyState from '../EmptyState';

export default function EmptySchedule({ canEdit, onAdd }) {
    return (
        <EmptyState
            icon="calendar-clock-outline"
            title="No scheduled events"
            message={
                canEdit
                    ? 'Set the times at which the CCTV arms and disarms itself each week.'
                    : 'An admin can set the times at which the CCTV arms and disarms itself.'
            }
        >
            {canEdit && <Button label="Add the first entry" icon="plus" onPress={onAdd} />}
        </EmptyState>
    );
}
