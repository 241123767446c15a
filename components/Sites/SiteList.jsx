import { useState } from 'react';
import { FlatList, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { GAP } from '../../constants/layout';
import { useListPadding } from '../../hooks/useListPadding';
import { reconnectRequested } from '../../store/connection/slice';
import { selectSiteGroups } from '../../store/sites/selectors';
import { selectSiteIds } from '../../store/sites/slice';
import NoMatches from '../NoMatches';
import PullToRefresh from '../PullToRefresh';
import SearchField from '../SearchField';
import SectionLabel from '../SectionLabel';
import SiteCard from './SiteCard';
import SiteListPlaceholder from './SiteListPlaceholder';
import SiteSummary from './SiteSummary';

const MAX_UNSEARCHABLE_SITE_COUNT = 8;

const createSiteItem = (siteId) => ({ key: siteId, siteId });

function listSectionItems(title, siteIds) {
    if (siteIds.length === 0) return [];
    return [{ key: title, title }, ...siteIds.map(createSiteItem)];
}

function listItems({ problemSiteIds, otherSiteIds }) {
    if (problemSiteIds.length === 0) return otherSiteIds.map(createSiteItem);
    return [
        ...listSectionItems('Needs attention', problemSiteIds),
        ...listSectionItems('Other sites', otherSiteIds),
    ];
}

function renderItem({ item: { siteId, title } }) {
    if (siteId) return <SiteCard siteId={siteId} />;
    return (
        <View style={styles.sectionLabel}>
            <SectionLabel isFlush>{title}</SectionLabel>
        </View>
    );
}

export default function SiteList() {
    const dispatch = useDispatch();
    const [query, setQuery] = useState('');
    const siteCount = useSelector((state) => selectSiteIds(state).length);
    const groups = useSelector((state) => selectSiteGroups(state, query));
    const padding = useListPadding({ hasTabBar: true });

    const header = (
        <View style={styles.header}>
            {siteCount > 1 && <SiteSummary />}
            {(siteCount > MAX_UNSEARCHABLE_SITE_COUNT || query !== '') && (
                <SearchField label="Search sites" value={query} onChange={setQuery} />
            )}
        </View>
    );

    return (
        <FlatList
            data={listItems(groups)}
            renderItem={renderItem}
            windowSize={7}
            contentContainerStyle={[padding, { gap: GAP }]}
            keyboardShouldPersistTaps="handled"
            keyboardDismissMode="on-drag"
            ListHeaderComponent={siteCount > 0 ? header : null}
            ListEmptyComponent={
                siteCount > 0 ? <NoMatches title="No matching sites" /> : <SiteListPlaceholder />
            }
            refreshControl={<PullToRefresh onRefresh={() => dispatch(reconnectRequested())} />}
        />
    );
}

const styles = StyleSheet.create({
    header: { gap: GAP },
    sectionLabel: { marginTop: GAP },
});
