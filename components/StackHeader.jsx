import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { GAP, GUTTER, TOUCH_TARGET } from '../constants/layout';
import IconButton from './IconButton';
import StyledText from './StyledText';

/** `action` is the `IconButton` on the right. */
export default function StackHeader({ title, subtitle, action }) {
    return (
        <View style={styles.header}>
            <IconButton icon="arrow-left" label="Back" onPress={() => router.back()} />
            <View style={styles.text}>
                <StyledText role="heading" variant="header" isCentered numberOfLines={1}>
                    {title}
                </StyledText>
                {subtitle && (
                    <StyledText
                        variant="small"
                        color={COLORS.secondaryText}
                        isCentered
                        numberOfLines={1}
                    >
                        {subtitle}
                    </StyledText>
                )}
            </View>
            <View style={styles.action}>{action}</View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingHorizontal: GUTTER,
        paddingTop: 8,
        paddingBottom: 14,
    },
    text: { flex: 1 },
    action: { width: TOUCH_TARGET },
});
