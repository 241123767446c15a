import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { COLORS } from '../constants/colors';
import { RADII, TOUCH_TARGET } from '../constants/layout';
import { useColorFade } from '../hooks/useColorFade';
import Touchable from './Touchable';

const THUMB_TRANSLATION = 20;

export default function Toggle({ label, value, onChange, disabled = false }) {
    const trackStyle = useColorFade('backgroundColor', value ? COLORS.action : COLORS.strongBorder);
    const thumbStyle = useAnimatedStyle(() => ({
        transform: [{ translateX: withTiming(value ? THUMB_TRANSLATION : 0, { duration: 160 }) }],
    }));

    return (
        <Touchable
            role="switch"
            aria-label={label}
            aria-checked={value}
            disabled={disabled}
            onPress={() => onChange(!value)}
            style={styles.target}
        >
            <Animated.View style={[styles.track, trackStyle]}>
                <Animated.View style={[styles.thumb, thumbStyle]} />
            </Animated.View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: { height: TOUCH_TARGET, marginVertical: -2, justifyContent: 'center' },
    track: { width: 48, padding: 2, borderRadius: RADII.capsule },
    thumb: { width: 24, height: 24, borderRadius: RADII.capsule, backgroundColor: COLORS.onAction },
});
