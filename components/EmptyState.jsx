import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useIsCompact } from '../hooks/useIsCompact';
import { addAlpha } from '../utils/colors';
import Icon from './Icon';
import StyledText from './StyledText';

const RING = { outerPadding: 16, innerPadding: 28, iconSize: 46 };
const COMPACT_RING = { outerPadding: 10, innerPadding: 16, iconSize: 32 };

/** `children` hold the action that resolves the state. */
export default function EmptyState({ icon, title, message, color, children }) {
    const { outerPadding, innerPadding, iconSize } = useIsCompact() ? COMPACT_RING : RING;
    const ringColor = { backgroundColor: addAlpha(color ?? COLORS.action, 0.08) };
    return (
        <View style={styles.container}>
            <View style={[styles.ring, ringColor, { padding: outerPadding }]}>
                <View style={[styles.ring, ringColor, { padding: innerPadding }]}>
                    <Icon name={icon} size={iconSize} color={color ?? COLORS.actionText} />
                </View>
            </View>
            <StyledText role="heading" variant="title" isCentered style={styles.title}>
                {title}
            </StyledText>
            <StyledText color={COLORS.secondaryText} isCentered style={styles.message}>
                {message}
            </StyledText>
            {children && <View style={styles.action}>{children}</View>}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 16 },
    ring: { borderRadius: RADII.capsule },
    title: { marginTop: 18 },
    message: { marginTop: 8, maxWidth: 300 },
    action: { marginTop: 22, minWidth: 180 },
});
