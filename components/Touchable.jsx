import { Pressable } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { DISABLED_OPACITY } from '../constants/layout';

const PRESS_TIMING = { duration: 110 };
const PRESSED_OPACITY = 0.8;

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

export default function Touchable({
    role = 'button',
    disabled = false,
    disabledOpacity = DISABLED_OPACITY,
    pressedScale = 0.96,
    style,
    ...pressableProps
}) {
    const pressProgress = useSharedValue(0);
    const restingOpacity = disabled ? disabledOpacity : 1;
    const animatedStyle = useAnimatedStyle(() => ({
        opacity: restingOpacity * (1 - pressProgress.get() * (1 - PRESSED_OPACITY)),
        transform: [{ scale: 1 - pressProgress.get() * (1 - pressedScale) }],
    }));

    return (
        <AnimatedPressable
            role={role}
            disabled={disabled}
            aria-disabled={disabled}
            onPressIn={() => pressProgress.set(withTiming(1, PRESS_TIMING))}
            onPressOut={() => pressProgress.set(withTiming(0, PRESS_TIMING))}
            style={[style, animatedStyle]}
            {...pressableProps}
        />
    );
}
