import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
    useAnimatedStyle,
    useSharedValue,
    withRepeat,
    withTiming,
} from 'react-native-reanimated';
import { COLORS } from '../constants/colors';
import { GAP, RADII } from '../constants/layout';
import Card from './Card';

const PULSE_TIMING = { duration: 800 };

/** Placeholder cards of `itemHeight`, each with an icon and two lines of text. */
export default function Skeleton({ itemCount = 3, itemHeight = 74 }) {
    const opacity = useSharedValue(1);
    const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

    useEffect(() => {
        opacity.set(withRepeat(withTiming(0.5, PULSE_TIMING), -1, true));
    }, [opacity]);

    return (
        <Animated.View
            accessible
            role="progressbar"
            aria-label="Loading"
            style={[styles.list, pulseStyle]}
        >
            {Array.from({ length: itemCount }, (_, index) => (
                <Card key={index} style={[styles.card, { height: itemHeight }]}>
                    <View style={styles.icon} />
                    <View style={styles.lines}>
                        <View style={[styles.line, styles.longLine]} />
                        <View style={styles.line} />
                    </View>
                </Card>
            ))}
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    list: { gap: GAP },
    card: { flexDirection: 'row', gap: 12 },
    icon: { width: 40, height: 40, borderRadius: RADII.badge, backgroundColor: COLORS.control },
    lines: { flex: 1, gap: 9, paddingTop: 4 },
    line: {
        width: '35%',
        height: 11,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.control,
    },
    longLine: { width: '60%' },
});
