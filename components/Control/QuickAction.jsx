import { StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectIsOnline } from '../../store/connection/slice';
import Icon from '../Icon';
import StyledText from '../StyledText';
import Touchable from '../Touchable';

export default function QuickAction({ icon, label, onPress }) {
    const isOnline = useSelector(selectIsOnline);
    const isCompact = useIsCompact();
    return (
        <Touchable
            disabled={!isOnline}
            onPress={onPress}
            style={[styles.action, isCompact && styles.compact]}
        >
            <Icon name={icon} size={22} color={COLORS.actionText} />
            <StyledText variant="smallStrong" isCentered={isCompact} style={styles.label}>
                {label}
            </StyledText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    action: {
        flex: 1,
        minHeight: 56,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        marginTop: 12,
        paddingHorizontal: 8,
        borderRadius: RADII.capsule,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    compact: {
        flexDirection: 'column',
        justifyContent: 'flex-start',
        gap: 4,
        paddingHorizontal: 6,
        paddingVertical: 10,
        borderRadius: RADII.card,
    },
    label: { flexShrink: 1 },
});
