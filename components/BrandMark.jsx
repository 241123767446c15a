import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { BRAND_MARK_PATH } from '../constants/brand';
import { BRAND_GRADIENT, COLORS } from '../constants/colors';
import { addAlpha } from '../utils/colors';

export default function BrandMark({ size, borderRadius }) {
    return (
        <View style={[styles.shadow, { borderRadius }]} aria-hidden>
            <LinearGradient
                colors={BRAND_GRADIENT}
                start={[0, 0]}
                end={[1, 1]}
                style={{ borderRadius }}
            >
                <Svg width={size} height={size} viewBox="0 0 100 100">
                    <Path d={BRAND_MARK_PATH} fill={COLORS.onAction} />
                </Svg>
            </LinearGradient>
        </View>
    );
}

const styles = StyleSheet.create({
    shadow: { alignSelf: 'flex-start', boxShadow: `0 0 18px ${addAlpha(COLORS.glow, 0.5)}` },
});
