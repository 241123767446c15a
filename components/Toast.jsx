import { useSegments } from 'expo-router';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { COLORS } from '../constants/colors';
import { RADII, TAB_DISC_SIZE } from '../constants/layout';
import { selectToast, toastExpired } from '../store/toast/slice';
import IconBadge from './IconBadge';
import StyledText from './StyledText';

const TONES = {
    success: { icon: 'check', color: COLORS.secure, durationMs: 3000 },
    warning: { icon: 'alert-circle', color: COLORS.warning, durationMs: 7000 },
    error: { icon: 'alert-circle', color: COLORS.error, durationMs: 7000 },
};

export default function Toast() {
    const dispatch = useDispatch();
    const toast = useSelector(selectToast);
    const insets = useSafeAreaInsets();
    const hasTabBar = useSegments()[0] === '(tabs)';
    const bottom = insets.bottom + 14 + (hasTabBar ? TAB_DISC_SIZE : 0);

    useEffect(() => {
        if (!toast) return undefined;
        AccessibilityInfo.announceForAccessibility([toast.title, toast.message].join(' '));
        const timer = setTimeout(() => dispatch(toastExpired()), TONES[toast.tone].durationMs);
        return () => clearTimeout(timer);
    }, [dispatch, toast]);

    return (
        <KeyboardStickyView
            offset={{ opened: insets.bottom }}
            style={[styles.container, { bottom }]}
        >
            {toast && (
                <Animated.View
                    key={toast.id}
                    accessible
                    role="status"
                    entering={FadeInDown}
                    exiting={FadeOut}
                    style={styles.toast}
                >
                    <IconBadge icon={TONES[toast.tone].icon} color={TONES[toast.tone].color} />
                    <View style={styles.text}>
                        <StyledText variant="bodyStrong">{toast.title}</StyledText>
                        {toast.message && (
                            <StyledText variant="caption" color={COLORS.secondaryText}>
                                {toast.message}
                            </StyledText>
                        )}
                    </View>
                </Animated.View>
            )}
        </KeyboardStickyView>
    );
}

const styles = StyleSheet.create({
    container: { position: 'absolute', left: 16, right: 16, pointerEvents: 'none' },
    toast: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 12,
        padding: 14,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.strongBorder,
        backgroundColor: COLORS.raised,
        boxShadow: `0 8px 24px ${COLORS.shadow}`,
    },
    text: { flex: 1, gap: 1 },
});
