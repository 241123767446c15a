import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { RADII } from '../constants/layout';
import { useColorFade } from '../hooks/useColorFade';
import { addAlpha } from '../utils/colors';
import Icon from './Icon';

export default function StateRing({ icon, color, size = 100 }) {
    const haloStyle = useColorFade('backgroundColor', addAlpha(color, 0.09));
    const ringStyle = useColorFade('borderColor', color);
    return (
        <Animated.View style={[styles.halo, { width: size, height: size }, haloStyle]}>
            <Animated.View style={[styles.ring, ringStyle]}>
                <Icon name={icon} color={color} size={size * 0.44} />
            </Animated.View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    halo: { padding: 6, borderRadius: RADII.capsule },
    ring: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        borderWidth: 3,
        borderRadius: RADII.capsule,
    },
});
