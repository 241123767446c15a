import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../constants/colors';
import { OFFLINE_MESSAGE } from '../constants/connection';
import { GAP, GUTTER, RADII } from '../constants/layout';
import { useIsCompact } from '../hooks/useIsCompact';
import { selectIsOffline } from '../store/connection/slice';
import { getTintedSurface } from '../utils/colors';
import Icon from './Icon';
import StyledText from './StyledText';

export default function OfflineBanner() {
    const isOffline = useSelector(selectIsOffline);
    const isCompact = useIsCompact();
    if (!isOffline) return null;
    return (
        <View role="alert" style={styles.banner}>
            <Icon name="wifi-off" size={16} color={COLORS.warning} />
            <StyledText
                variant={isCompact ? 'smallStrong' : 'captionStrong'}
                color={COLORS.warning}
                style={styles.text}
            >
                {OFFLINE_MESSAGE}
            </StyledText>
        </View>
    );
}

const styles = StyleSheet.create({
    banner: {
        ...getTintedSurface(COLORS.warning),
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        marginHorizontal: GUTTER,
        marginBottom: GAP,
        paddingHorizontal: 14,
        paddingVertical: 10,
        borderRadius: RADII.card,
        borderWidth: 1,
    },
    text: { flex: 1 },
});
