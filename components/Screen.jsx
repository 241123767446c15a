import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import Glow from './Glow';
import OfflineBanner from './OfflineBanner';

/** The header and the offline banner stay in view while `children` scroll. */
export default function Screen({ header, children }) {
    const { top } = useSafeAreaInsets();
    return (
        <View style={[styles.screen, { paddingTop: top }]}>
            <Glow />
            {header}
            <OfflineBanner />
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, backgroundColor: COLORS.screen },
});
