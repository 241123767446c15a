import { useApiAction } from '../../hooks/useApiAction';
import {
    useAddScheduleEntriesMutation,
    useDeleteScheduleEntryMutation,
    useUpdateScheduleEntryMutation,
} from '../../store/schedule/endpoints';
import { getWeekdayName } from '../../utils/schedule';
import { joinParts } from '../../utils/text';
import { formatTimeZone } from '../../utils/time';
import DeleteButton from '../DeleteButton';
import Sheet from '../Sheet';
import EntryForm from './EntryForm';

const NEW_ENTRY_VALUES = { weekdays: [], time: '18:00', action: 'arm' };

function NewEntryContent({ site, onClose }) {
    const [addEntries] = useAddScheduleEntriesMutation();

    async function handleSubmit(values) {
        await addEntries({ siteId: site.id, ...values }).unwrap();
        onClose();
    }

    return (
        <EntryForm
            defaultValues={NEW_ENTRY_VALUES}
            hasMultipleDays
            submitLabel="Add to schedule"
            onSubmit={handleSubmit}
        />
    );
}

function StoredEntryContent({ site, entry, onClose }) {
    const runAction = useApiAction();
    const [updateEntry] = useUpdateScheduleEntryMutation();
    const [deleteEntry] = useDeleteScheduleEntryMutation();
    const ids = { siteId: site.id, entryId: entry.id };
    const weekdayName = getWeekdayName(entry.weekday);

    async function handleSubmit({ weekdays: [weekday], time, action }) {
        await updateEntry({ ...ids, weekday, time, action }).unwrap();
        onClose();
    }

    async function handleDelete() {
        if (await runAction(deleteEntry(ids), 'Entry deleted')) onClose();
    }

    return (
        <>
            <EntryForm
                defaultValues={{
                    weekdays: [entry.weekday],
                    time: entry.time,
                    action: entry.action,
                }}
                hasMultipleDays={false}
                submitLabel="Save"
                onSubmit={handleSubmit}
            />
            <DeleteButton
                label="Delete entry"
                title={`Delete ${weekdayName} ${entry.time}?`}
                message={`${site.name} will no longer ${entry.action} itself on ${weekdayName}s at ${entry.time}.`}
                onConfirm={handleDelete}
            />
        </>
    );
}

/** Edits `entry`, or adds entries if it is null. */
export default function EntrySheet({ visible, site, entry, onClose }) {
    return (
        <Sheet
            visible={visible}
            title={entry ? 'Edit entry' : 'New entry'}
            subtitle={joinParts('Every week', formatTimeZone(site.timeZone))}
            onClose={onClose}
        >
            {entry ? (
                <StoredEntryContent key={entry.id} site={site} entry={entry} onClose={onClose} />
            ) : (
                <NewEntryContent site={site} onClose={onClose} />
            )}
        </Sheet>
    );
}
