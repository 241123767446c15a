import { useNow } from '../../hooks/useNow';
import { useListAlertsQuery } from '../../store/alerts/endpoints';
import { formatCount } from '../../utils/text';
import EmptyState from '../EmptyState';
import InlineMessage from '../InlineMessage';
import QueryList from '../QueryList';
import AlertCard from './AlertCard';

function createSections({ items, unacknowledgedCount }) {
    const unacknowledgedAlerts = items.filter((alert) => !alert.acknowledgedAt);
    return [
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
    const now = useNow();

    return (
        <QueryList
            query={query}
            subject="the alerts"
            skeletonItemHeight={124}
            sections={query.currentData ? createSections(query.currentData) : []}
            renderItem={({ item }) => <AlertCard alert={item} now={now} />}
            renderSectionFooter={renderSectionFooter}
            emptyState={
                <EmptyState
                    icon="bell-check-outline"
                    title="No alerts"
                    message="Floods, important openings and device trouble on your sites appear here."
                />
            }
        />
    );
}
