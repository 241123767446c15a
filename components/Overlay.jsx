import { Portal } from '@gorhom/portal';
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
    const progress = useSharedValue(0);
    const backdropStyle = useAnimatedStyle(() => ({ opacity: progress.get() }));
    const isTopOverlay = useIsTopOverlay(visible);
    useHardwareBack(onClose);

    useEffect(() => {
        Keyboard.dismiss();
        progress.set(visible ? withTiming(1, OPEN_TIMING) : withTiming(0, CLOSE_TIMING));
    }, [progress, visible]);

    return (
        <View
            aria-hidden={!isTopOverlay}
            style={[StyleSheet.absoluteFill, !visible && styles.closing]}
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
    closing: { pointerEvents: 'none' },
    backdrop: { ...StyleSheet.absoluteFill, backgroundColor: COLORS.backdrop },
    fill: { flex: 1 },
});
