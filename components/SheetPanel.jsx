import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView, KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { COLORS } from '../constants/colors';
import { GUTTER, KEYBOARD_CLEARANCE, RADII } from '../constants/layout';
import IconButton from './IconButton';
import StyledText from './StyledText';

const CLOSE_DISTANCE = 90;
const CLOSE_VELOCITY = 800;

/** The keyboard's space is part of the layout, so a short sheet rises and a tall one scrolls. */
function ScrollingBody({ children }) {
    const { bottom } = useSafeAreaInsets();
    return (
        <KeyboardAwareScrollView
            mode="layout"
            bottomOffset={KEYBOARD_CLEARANCE}
            extraKeyboardSpace={-bottom}
            keyboardShouldPersistTaps="handled"
            alwaysBounceVertical={false}
        >
            <View style={[styles.content, { paddingBottom: bottom + 16 }]}>{children}</View>
        </KeyboardAwareScrollView>
    );
}

export default function SheetPanel({ progress, title, subtitle, hasOwnList, onClose, children }) {
    const insets = useSafeAreaInsets();
    const { height } = useWindowDimensions();
    const dragDistance = useSharedValue(0);
    const slideStyle = useAnimatedStyle(() => ({
        transform: [{ translateY: (1 - progress.get()) * height + dragDistance.get() }],
    }));
    const dragGesture = Gesture.Pan()
        .activeOffsetY(8)
        .onUpdate(({ translationY }) => dragDistance.set(Math.max(0, translationY)))
        .onEnd(({ translationY, velocityY }) => {
            if (translationY > CLOSE_DISTANCE || velocityY > CLOSE_VELOCITY) scheduleOnRN(onClose);
            dragDistance.set(withTiming(0));
        });

    return (
        <KeyboardAvoidingView
            enabled={hasOwnList}
            behavior="padding"
            keyboardVerticalOffset={-insets.bottom}
            style={[styles.container, { paddingTop: insets.top + 12 }]}
        >
            <Animated.View
                role="dialog"
                aria-label={title}
                onAccessibilityEscape={onClose}
                style={[styles.panel, hasOwnList && styles.fill, slideStyle]}
            >
                <GestureDetector gesture={dragGesture}>
                    <View collapsable={false} style={styles.header}>
                        <View style={styles.handle} />
                        <View style={styles.titleRow}>
                            <View style={styles.fill}>
                                <StyledText role="heading" variant="title" numberOfLines={2}>
                                    {title}
                                </StyledText>
                                {subtitle && (
                                    <StyledText
                                        variant="caption"
                                        color={COLORS.secondaryText}
                                        numberOfLines={2}
                                    >
                                        {subtitle}
                                    </StyledText>
                                )}
                            </View>
                            <IconButton icon="x" label="Close sheet" onPress={onClose} />
                        </View>
                    </View>
                </GestureDetector>
                {hasOwnList ? (
                    <View style={styles.fill}>{children}</View>
                ) : (
                    <ScrollingBody>{children}</ScrollingBody>
                )}
            </Animated.View>
        </KeyboardAvoidingView>
    );
}

const styles = StyleSheet.create({
    container: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
    panel: {
        flexShrink: 1,
        borderTopLeftRadius: RADII.sheet,
        borderTopRightRadius: RADII.sheet,
        borderWidth: 1,
        borderBottomWidth: 0,
        borderColor: COLORS.border,
        backgroundColor: COLORS.sheet,
    },
    fill: { flex: 1 },
    header: { gap: 12, paddingHorizontal: GUTTER, paddingTop: 10, paddingBottom: 14 },
    handle: {
        alignSelf: 'center',
        width: 36,
        height: 4,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.strongBorder,
    },
    titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    content: { gap: 12, paddingHorizontal: GUTTER },
});
