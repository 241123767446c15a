import { StyleSheet } from 'react-native';
import Animated from 'react-native-reanimated';
import { COLORS } from '../constants/colors';
import { RADII } from '../constants/layout';
import { useColorFade } from '../hooks/useColorFade';
import { addAlpha } from '../utils/colors';
import Icon from './Icon';

export default function IconBadge({ icon, color = COLORS.actionText, size = 40 }) {
    const fadeStyle = useColorFade('backgroundColor', addAlpha(color, 0.12));
    return (
        <Animated.View style={[styles.badge, { width: size, height: size }, fadeStyle]}>
            <Icon name={icon} color={color} size={size * 0.55} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    badge: { alignItems: 'center', justifyContent: 'center', borderRadius: RADII.badge },
});
