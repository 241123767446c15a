import { useState } from 'react';
import { RefreshControl } from 'react-native';
import { COLORS } from '../constants/colors';

/** A `refreshControl` that spins until `onRefresh` resolves. Android passes it more props. */
export default function PullToRefresh({ onRefresh, ...controlProps }) {
    const [isRefreshing, setIsRefreshing] = useState(false);

    async function handleRefresh() {
        setIsRefreshing(true);
        await onRefresh();
        setIsRefreshing(false);
    }

    return (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={COLORS.actionText}
            colors={[COLORS.actionText]}
            progressBackgroundColor={COLORS.raised}
            {...controlProps}
        />
    );
}
