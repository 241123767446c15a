import { SectionList } from 'react-native';
import { useListPadding } from '../../hooks/useListPadding';
import { useNow } from '../../hooks/useNow';
import { useListAlertsQuery } from '../../store/alerts/endpoints';
import { formatCount } from '../../utils/text';
import EmptyState from '../EmptyState';
import InlineMessage from '../InlineMessage';
import ListSectionLabel from '../ListSectionLabel';
import PullToRefresh from '../PullToRefresh';
import QueryContent from '../QueryContent';
import AlertCard from './AlertCard';

function createSections({ items, unacknowledgedCount }) {
    const unacknowledgedAlerts = items.filter((alert) => !alert.acknowledgedAt);
    const sections = [
        {
            key: 'unacknowledged',
            title: `${unacknowledgedCount} not acknowledged`,
            data: unacknowledgedAlerts,
            omittedCount: unacknowledgedCount - unacknowledgedAlerts.length,
        },
        {
            key: 'acknowledged',
            title: 'Acknowledged',
            data: items.filter((alert) => alert.acknowledgedAt),
        },
    ];
    return sections.filter(({ data }) => data.length > 0);
}

function renderSectionFooter({ section: { omittedCount } }) {
    return omittedCount > 0 ? (
        <InlineMessage icon="info">
            {`Acknowledge these to see ${formatCount(omittedCount, 'older alert')}.`}
        </InlineMessage>
    ) : null;
}

export default function AlertList() {
    const query = useListAlertsQuery();
    const padding = useListPadding();
    const now = useNow();
    const sections = query.data ? createSections(query.data) : [];

    return (
        <SectionList
            sections={sections}
            renderItem={({ item }) => <AlertCard alert={item} now={now} />}
            renderSectionHeader={({ section }) => (
                <ListSectionLabel isFirst={section.key === sections[0].key}>
                    {section.title}
                </ListSectionLabel>
            )}
            renderSectionFooter={renderSectionFooter}
            stickySectionHeadersEnabled={false}
            contentContainerStyle={padding}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            ListEmptyComponent={
                <QueryContent query={query} subject="the alerts" skeletonItemHeight={124}>
                    {() => (
                        <EmptyState
                            icon="bell-check-outline"
                            title="No alerts"
                            message="Floods, important openings and device trouble on your sites appear here."
                        />
                    )}
                </QueryContent>
            }
        />
    );
}
