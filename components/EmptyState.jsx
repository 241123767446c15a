import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII } from '../constants/layout';
import { addAlpha } from '../utils/colors';
import Icon from './Icon';
import StyledText from './StyledText';

/** `children` hold the action that resolves the state. */
export default function EmptyState({ icon, title, message, color = COLORS.actionText, children }) {
    const ringColor = { backgroundColor: addAlpha(color, 0.06) };
    return (
        <View style={styles.container}>
            <View style={[styles.ring, ringColor]}>
                <View style={[styles.ring, styles.innerRing, ringColor]}>
                    <Icon name={icon} size={46} color={color} />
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
    container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 24 },
    ring: { padding: 16, borderRadius: RADII.capsule },
    innerRing: { padding: 28 },
    title: { marginTop: 18 },
    message: { marginTop: 8, maxWidth: 300 },
    action: { marginTop: 22, minWidth: 180 },
});
