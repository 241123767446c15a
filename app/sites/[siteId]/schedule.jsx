import { useState } from 'react';
import IconButton from '../../../components/IconButton';
import QueryContent from '../../../components/QueryContent';
import EmptySchedule from '../../../components/Schedule/EmptySchedule';
import EntryList from '../../../components/Schedule/EntryList';
import EntrySheet from '../../../components/Schedule/EntrySheet';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import { useSite } from '../../../hooks/useSite';
import { useListScheduleEntriesQuery } from '../../../store/schedule/endpoints';
import { joinParts } from '../../../utils/text';
import { formatTimeZone } from '../../../utils/time';

export default function ScheduleScreen() {
    const site = useSite();
    const query = useListScheduleEntriesQuery({ siteId: site.id });
    const [editor, setEditor] = useState({ visible: false, entry: null });
    const canEdit = site.permissions.canEditSchedule;
    const handleAdd = () => setEditor({ visible: true, entry: null });
    const addButton = canEdit && <IconButton icon="plus" label="Add entry" onPress={handleAdd} />;
    const subtitle = joinParts(site.name, formatTimeZone(site.timeZone));

    return (
        <Screen header={<StackHeader title="Schedule" subtitle={subtitle} action={addButton} />}>
            {query.currentData?.length > 0 ? (
                <EntryList
                    site={site}
                    entries={query.currentData}
                    onEdit={(entry) => setEditor({ visible: true, entry })}
                    onRefresh={query.refetch}
                />
            ) : (
                <ScrollContent onRefresh={query.refetch}>
                    <QueryContent query={query} subject="the schedule" skeletonItemHeight={140}>
                        {() => <EmptySchedule canEdit={canEdit} onAdd={handleAdd} />}
                    </QueryContent>
                </ScrollContent>
            )}
            <EntrySheet
                {...editor}
                site={site}
                onClose={() => setEditor((current) => ({ ...current, visible: false }))}
            />
        </Screen>
    );
}
