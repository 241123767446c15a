import { useListScheduleEntriesQuery } from '../../store/schedule/endpoints';
import { getWeekdayName, WEEKDAYS } from '../../utils/schedule';
import GroupItem from '../GroupItem';
import QueryList from '../QueryList';
import EmptySchedule from './EmptySchedule';
import EntryRow from './EntryRow';
import ScheduleOverview from './ScheduleOverview';

function createSections(entries) {
    return WEEKDAYS.map((weekday) => ({
        key: String(weekday),
        title: getWeekdayName(weekday),
        data: entries.filter((entry) => entry.weekday === weekday),
    }));
}

export default function EntryList({ site, onAdd, onEdit }) {
    const query = useListScheduleEntriesQuery({ siteId: site.id });
    const entries = query.currentData ?? [];

    return (
        <QueryList
            query={query}
            subject="the schedule"
            skeletonItemHeight={140}
            sections={createSections(entries)}
            header={<ScheduleOverview site={site} entries={entries} />}
            renderItem={({ item, index, section }) => (
                <GroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
                    <EntryRow site={site} entry={item} onEdit={() => onEdit(item)} />
                </GroupItem>
            )}
            emptyState={<EmptySchedule canEdit={site.permissions.canEditSchedule} onAdd={onAdd} />}
        />
    );
}
