import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { GAP, GUTTER } from '../constants/layout';
import StyledText from './StyledText';

export default function TabHeader({ title, overline, children }) {
    return (
        <View style={styles.header}>
            <View style={styles.text}>
                {overline && (
                    <StyledText variant="caption" color={COLORS.secondaryText} numberOfLines={1}>
                        {overline}
                    </StyledText>
                )}
                <StyledText
                    role="heading"
                    variant="headline"
                    numberOfLines={1}
                    adjustsFontSizeToFit
                >
                    {title}
                </StyledText>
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
