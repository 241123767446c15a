import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { KEYBOARD_CLEARANCE } from '../constants/layout';
import { useListPadding } from '../hooks/useListPadding';
import PullToRefresh from './PullToRefresh';

export default function ScrollContent({ hasTabBar = false, gap = 0, onRefresh, children }) {
    const padding = useListPadding({ hasTabBar });
    return (
        <KeyboardAwareScrollView
            bottomOffset={KEYBOARD_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[padding, { gap }]}
            refreshControl={onRefresh && <PullToRefresh onRefresh={onRefresh} />}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}
