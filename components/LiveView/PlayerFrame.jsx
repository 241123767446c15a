import { StatusBar } from 'expo-status-bar';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../constants/colors';
import { GAP, GUTTER, RADII, TOUCH_TARGET } from '../../constants/layout';
import { useHardwareBack } from '../../hooks/useHardwareBack';

const PICTURE_ASPECT_RATIO = 16 / 9;
export const PLAYER_BAR_HEIGHT = TOUCH_TARGET + 2 * GAP;

function FullScreenMode({ onExit }) {
    useHardwareBack(onExit);
    return <StatusBar hidden />;
}

/** The app is locked to portrait, so a landscape picture is rotated to fill the screen. */
function getFullScreenStyle({ width, height }, insets, isLandscape) {
    if (!isLandscape) return { flex: 1, marginTop: insets.top, marginBottom: insets.bottom };
    const safeHeight = height - 2 * Math.max(insets.top, insets.bottom);
    return {
        position: 'absolute',
        top: (height - width) / 2,
        left: (width - safeHeight) / 2,
        width: safeHeight,
        height: width,
        transform: [{ rotate: '90deg' }],
    };
}

/**
 * The card has one height in every state, so that the lock sliders below it never move. Its tree is
 * the same in full screen, so that the WebView is not reloaded.
 */
export default function PlayerFrame({
    isFullScreen = false,
    isLandscape = true,
    onExitFullScreen,
    children,
}) {
    const windowSize = useWindowDimensions();
    const insets = useSafeAreaInsets();
    const minHeight = (windowSize.width - 2 * GUTTER) / PICTURE_ASPECT_RATIO + PLAYER_BAR_HEIGHT;
    const contentStyle = isFullScreen
        ? getFullScreenStyle(windowSize, insets, isLandscape)
        : { minHeight, justifyContent: 'center' };

    return (
        <View style={isFullScreen ? styles.fullScreen : styles.card}>
            <View collapsable={false} style={contentStyle}>
                {children}
            </View>
            {isFullScreen && <FullScreenMode onExit={onExitFullScreen} />}
        </View>
    );
}

const styles = StyleSheet.create({
    card: {
        marginHorizontal: GUTTER,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.video,
        overflow: 'hidden',
    },
    fullScreen: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.video, overflow: 'hidden' },
});
