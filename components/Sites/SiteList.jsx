import { FlatList } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { GAP } from '../../constants/layout';
import { useListPadding } from '../../hooks/useListPadding';
import { reconnectRequested } from '../../store/connection/slice';
import { selectSiteIds } from '../../store/sites/slice';
import PullToRefresh from '../PullToRefresh';
import SiteCard from './SiteCard';
import SiteListPlaceholder from './SiteListPlaceholder';

export default function SiteList() {
    const dispatch = useDispatch();
    const siteIds = useSelector(selectSiteIds);
    const padding = useListPadding({ hasTabBar: true });

    return (
        <FlatList
            data={siteIds}
            keyExtractor={(siteId) => siteId}
            renderItem={({ item }) => <SiteCard siteId={item} />}
            contentContainerStyle={[padding, { gap: GAP }]}
            ListEmptyComponent={SiteListPlaceholder}
            refreshControl={<PullToRefresh onRefresh={() => dispatch(reconnectRequested())} />}
        />
    );
}
