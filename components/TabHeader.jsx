import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { GAP, GUTTER } from '../constants/layout';
import AppText from './AppText';

export default function TabHeader({ title, overline, children }) {
    return (
        <View style={styles.header}>
            <View style={styles.text}>
                {overline && (
                    <AppText variant="caption" color={COLORS.secondaryText} numberOfLines={1}>
                        {overline}
                    </AppText>
                )}
                <AppText role="heading" variant="headline" numberOfLines={1}>
                    {title}
                </AppText>
            </View>
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 84,
        flexDirection: 'row',
        alignItems: 'flex-end',
        gap: GAP,
        paddingHorizontal: GUTTER,
        paddingTop: 8,
        paddingBottom: 14,
    },
    text: { flex: 1 },
});
