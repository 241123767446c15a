import { FlatList, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GAP } from '../../constants/layout';
import { useListPadding } from '../../hooks/useListPadding';
import { useNow } from '../../hooks/useNow';
import { useListAccessCodesQuery } from '../../store/accessCodes/endpoints';
import { selectIsOnline } from '../../store/connection/slice';
import { isCurrentCode } from '../../utils/accessCodes';
import Button from '../Button';
import EmptyState from '../EmptyState';
import PullToRefresh from '../PullToRefresh';
import QueryContent from '../QueryContent';
import SectionLabel from '../SectionLabel';
import AccessCodeCard from './AccessCodeCard';

// A code starts and expires without an event, so its status is polled.
const QUERY_OPTIONS = { pollingInterval: 30_000, refetchOnMountOrArgChange: true };
const CARD_HEIGHT = 172;

const getSectionTitle = (accessCode) =>
    isCurrentCode(accessCode) ? 'Active and upcoming' : 'Recently ended';

export default function AccessCodeList({ site, onGenerate }) {
    const query = useListAccessCodesQuery({ siteId: site.id }, QUERY_OPTIONS);
    const isOnline = useSelector(selectIsOnline);
    const padding = useListPadding();
    const now = useNow();
    const accessCodes = query.currentData?.items ?? [];

    function renderCode({ item: accessCode, index }) {
        const title = getSectionTitle(accessCode);
        const isSectionStart = index === 0 || title !== getSectionTitle(accessCodes[index - 1]);
        return (
            <>
                {isSectionStart && (
                    <View style={styles.sectionTitle}>
                        <SectionLabel isFlush>{title}</SectionLabel>
                    </View>
                )}
                <AccessCodeCard site={site} accessCode={accessCode} now={now} />
            </>
        );
    }

    const renderEmptyState = () => (
        <EmptyState
            icon="dialpad"
            title="No access codes"
            message="A code lets a visitor open one lock for a set time, without the app."
        >
            <Button label="Generate a code" icon="plus" disabled={!isOnline} onPress={onGenerate} />
        </EmptyState>
    );

    return (
        <FlatList
            role="list"
            aria-label="Access codes"
            data={accessCodes}
            renderItem={renderCode}
            contentContainerStyle={padding}
            refreshControl={<PullToRefresh onRefresh={query.refetch} />}
            ListEmptyComponent={
                <QueryContent query={query} subject="the codes" skeletonItemHeight={CARD_HEIGHT}>
                    {renderEmptyState}
                </QueryContent>
            }
        />
    );
}

const styles = StyleSheet.create({
    sectionTitle: { marginVertical: GAP },
});
