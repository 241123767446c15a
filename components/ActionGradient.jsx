import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet } from 'react-native';
import { ACTION_GRADIENT } from '../constants/colors';

/** Fills its parent, which clips it. */
export default function ActionGradient() {
    return (
        <LinearGradient colors={ACTION_GRADIENT} start={[0, 0]} end={[1, 0]} style={styles.fill} />
    );
}

const styles = StyleSheet.create({
    fill: { ...StyleSheet.absoluteFill, zIndex: -1 },
});
