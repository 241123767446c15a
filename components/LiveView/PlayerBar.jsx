import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { CARD_PADDING, GAP, RADII } from '../../constants/layout';
import Badge from '../Badge';
import IconButton from '../IconButton';
import { PLAYER_BAR_HEIGHT } from './PlayerFrame';

const BADGE_BY_STATUS = {
    connecting: { label: 'Connecting…', color: COLORS.neutral },
    live: { label: 'Live', color: COLORS.secure },
    stalled: { label: 'Not live', color: COLORS.warning },
};

export default function PlayerBar({ status, isFullScreen, onReconnect, onToggleFullScreen }) {
    return (
        <View style={[styles.bar, isFullScreen ? styles.floating : styles.docked]}>
            <View aria-live="polite" style={styles.status}>
                <Badge {...BADGE_BY_STATUS[status]} />
            </View>
            <IconButton icon="refresh-cw" label="Reconnect" onPress={onReconnect} />
            <IconButton
                icon={isFullScreen ? 'minimize' : 'maximize'}
                label={isFullScreen ? 'Exit full screen' : 'Full screen'}
                onPress={onToggleFullScreen}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    bar: {
        height: PLAYER_BAR_HEIGHT,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingLeft: CARD_PADDING,
        paddingRight: GAP,
    },
    docked: { backgroundColor: COLORS.card },
    floating: {
        position: 'absolute',
        right: GAP,
        bottom: GAP,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.tabBar,
    },
    status: { flexGrow: 1, alignItems: 'flex-start' },
});
