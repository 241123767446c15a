import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useListPadding } from '../hooks/useListPadding';
import PullToRefresh from './PullToRefresh';

// Leaves room for a field's error message above the keyboard.
const KEYBOARD_CLEARANCE = 64;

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
