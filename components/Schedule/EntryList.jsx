import { SectionList, StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';
import { useListPadding } from '../../hooks/useListPadding';
import { getWeekdayName, WEEKDAYS } from '../../utils/schedule';
import GroupItem from '../GroupItem';
import InlineMessage from '../InlineMessage';
import Notice from '../Notice';
import PullToRefresh from '../PullToRefresh';
import SectionLabel from '../SectionLabel';
import EntryRow from './EntryRow';
import WeekChart from './WeekChart';

function groupByWeekday(entries) {
    return WEEKDAYS.map((weekday) => ({
        key: getWeekdayName(weekday),
        data: entries.filter((entry) => entry.weekday === weekday),
    })).filter(({ data }) => data.length > 0);
}

export default function EntryList({ site, entries, onEdit, onRefresh }) {
    const padding = useListPadding();
    const header = (
        <View style={styles.header}>
            {site.cctvCount === 0 && (
                <Notice
                    icon="alert-triangle"
                    title="Nothing to arm yet"
                    message="The schedule has no effect until a CCTV recorder is paired."
                />
            )}
            <WeekChart site={site} entries={entries} />
            {!site.permissions.canEditSchedule && (
                <InlineMessage icon="lock">
                    Only an admin can change the weekly schedule.
                </InlineMessage>
            )}
        </View>
    );

    return (
        <SectionList
            sections={groupByWeekday(entries)}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={padding}
            refreshControl={<PullToRefresh onRefresh={onRefresh} />}
            ListHeaderComponent={header}
            renderSectionHeader={({ section }) => <SectionLabel>{section.key}</SectionLabel>}
            renderItem={({ item, index, section }) => (
                <GroupItem isFirst={index === 0} isLast={index === section.data.length - 1}>
                    <EntryRow site={site} entry={item} onEdit={() => onEdit(item)} />
                </GroupItem>
            )}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: GAP },
});
