import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
    clamp,
    useAnimatedStyle,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { COLORS } from '../../constants/colors';
import { RADII, TOUCH_TARGET } from '../../constants/layout';
import ActionGradient from '../ActionGradient';
import ConfirmDialog from '../ConfirmDialog';
import Icon from '../Icon';
import StyledText from '../StyledText';
import Touchable from '../Touchable';

const OPEN_PROGRESS = 0.9;
const LARGE_THUMB_SIZE = 54;

/** Opens on a full slide. A tap, or a screen reader's activation, asks first. */
export default function LockSlider({ lockName, isSmall = false, disabled = false, onOpen }) {
    const [isConfirming, setIsConfirming] = useState(false);
    const [trackWidth, setTrackWidth] = useState(0);
    const progress = useSharedValue(0);
    const hasSlid = useSharedValue(false);
    const thumbSize = isSmall ? TOUCH_TARGET : LARGE_THUMB_SIZE;
    const maxTranslation = Math.max(trackWidth - thumbSize, thumbSize);

    const slideGesture = Gesture.Pan()
        .withTestId(`Slide ${lockName}`)
        .enabled(!disabled)
        .activeOffsetX(8)
        .failOffsetY([-16, 16])
        .onBegin(() => hasSlid.set(false))
        .onStart(() => hasSlid.set(true))
        .onUpdate(({ translationX }) => progress.set(clamp(translationX / maxTranslation, 0, 1)))
        .onEnd(({ translationX }, isCompleted) => {
            if (isCompleted && translationX / maxTranslation >= OPEN_PROGRESS) scheduleOnRN(onOpen);
            progress.set(withTiming(0));
        });
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: progress.get() * maxTranslation }],
    }));
    const labelStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() * 2 }));

    function handlePress() {
        if (!hasSlid.get()) setIsConfirming(true);
        hasSlid.set(false);
    }

    function handleConfirm() {
        setIsConfirming(false);
        onOpen();
    }

    return (
        <>
            <GestureDetector gesture={slideGesture} touchAction="pan-y">
                <View
                    collapsable={false}
                    onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width)}
                >
                    <Touchable
                        aria-label={`Open ${lockName}`}
                        disabled={disabled}
                        pressedScale={1}
                        onPress={handlePress}
                        style={[
                            styles.track,
                            !isSmall && styles.largeTrack,
                            { height: thumbSize, paddingLeft: thumbSize },
                        ]}
                    >
                        <Animated.View style={labelStyle}>
                            <StyledText
                                variant={isSmall ? 'small' : 'body'}
                                color={COLORS.secondaryText}
                                numberOfLines={1}
                                isCentered
                            >
                                Slide to open
                            </StyledText>
                        </Animated.View>
                        <Animated.View
                            style={[
                                styles.thumb,
                                { width: thumbSize, height: thumbSize },
                                thumbStyle,
                            ]}
                        >
                            <ActionGradient />
                            <Icon name="chevrons-right" color={COLORS.onAction} />
                        </Animated.View>
                    </Touchable>
                </View>
            </GestureDetector>
            <ConfirmDialog
                visible={isConfirming && !disabled}
                title={`Open ${lockName}?`}
                message="It unlocks straight away, and your name appears in Events."
                confirmLabel="Open"
                onConfirm={handleConfirm}
                onClose={() => setIsConfirming(false)}
            />
        </>
    );
}

const styles = StyleSheet.create({
    track: {
        justifyContent: 'center',
        paddingRight: 4,
        borderRadius: RADII.capsule,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.screen,
    },
    largeTrack: { backgroundColor: COLORS.card },
    thumb: {
        position: 'absolute',
        left: -1,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
        overflow: 'hidden',
        isolation: 'isolate',
    },
});
