import { StyleSheet, View } from 'react-native';
import { RADII } from '../constants/layout';
import { addAlpha } from '../utils/colors';
import StyledText from './StyledText';

export default function Badge({ label, color }) {
    return (
        <View style={[styles.badge, { backgroundColor: addAlpha(color, 0.12) }]}>
            <View style={[styles.dot, { backgroundColor: color }]} />
            <StyledText variant="smallStrong" color={color}>
                {label}
            </StyledText>
        </View>
    );
}

const styles = StyleSheet.create({
    badge: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 6,
        paddingHorizontal: 10,
        paddingVertical: 5,
        borderRadius: RADII.capsule,
    },
    dot: { width: 7, height: 7, borderRadius: RADII.capsule },
});
