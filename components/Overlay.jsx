import { Portal } from '@gorhom/portal';
import { usePathname } from 'expo-router';
import { useEffect, useId, useState } from 'react';
import { Keyboard, Pressable, StyleSheet, View } from 'react-native';
import Animated, {
    Easing,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { COLORS } from '../constants/colors';
import { useHardwareBack } from '../hooks/useHardwareBack';
import { useIsTopOverlay } from '../hooks/useIsTopOverlay';

const OPEN_TIMING = { duration: 300, easing: Easing.out(Easing.cubic) };
const CLOSE_TIMING = { duration: 250, easing: Easing.in(Easing.cubic) };

function OverlayLayer({ visible, onClose, renderContent }) {
    // A tapped alert can open another screen. The overlay keeps its state until its own returns.
    const pathname = usePathname();
    const [ownPathname] = useState(pathname);
    const isShown = visible && pathname === ownPathname;
    const progress = useSharedValue(0);
    const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    const isTopOverlay = useIsTopOverlay(isShown);
    useHardwareBack(onClose, isTopOverlay);

    useEffect(() => {
        Keyboard.dismiss();
        progress.set(isShown ? withTiming(1, OPEN_TIMING) : withTiming(0, CLOSE_TIMING));
    }, [progress, isShown]);

    return (
        <View
            aria-hidden={!isTopOverlay}
            collapsable={false}
            style={[StyleSheet.absoluteFill, !isShown && styles.hidden]}
        >
            <Animated.View style={[styles.backdrop, backdropStyle]}>
                <Pressable accessible={false} tabIndex={-1} onPress={onClose} style={styles.fill} />
            </Animated.View>
            {renderContent(progress)}
        </View>
    );
}

/**
 * Draws `renderContent(progress)` above the screen, over a backdrop. It is not a native `Modal`,
 * which would cover toasts. The content has no route context, so it takes the site as a prop.
 */
export default function Overlay({ visible, ...layerProps }) {
    // The portal host gives its children no keys, so closing one overlay would remount the others.
    const layerKey = useId();
    const [isMounted, setIsMounted] = useState(visible);
    if (visible && !isMounted) setIsMounted(true);

    useEffect(() => {
        if (visible || !isMounted) return undefined;
        const timer = setTimeout(() => setIsMounted(false), CLOSE_TIMING.duration);
        return () => clearTimeout(timer);
    }, [visible, isMounted]);

    if (!isMounted) return null;
    return (
        <Portal>
            <OverlayLayer key={layerKey} visible={visible} {...layerProps} />
        </Portal>
    );
}

const styles = StyleSheet.create({
    hidden: { pointerEvents: 'none' },
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.backdrop },
    fill: { flex: 1 },
});
