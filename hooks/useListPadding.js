import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, TAB_DISC_SIZE } from '../constants/layout';

/** Returns the content style of a scroll view, which ends clear of the home bar and the tab bar. */
export function useListPadding({ hasTabBar = false } = {}) {
    const { bottom } = useSafeAreaInsets();
    return {
        flexGrow: 1,
        paddingHorizontal: GUTTER,
        paddingBottom: bottom + GUTTER + (hasTabBar ? TAB_DISC_SIZE + GUTTER : 0),
    };
}
