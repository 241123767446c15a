import { useId } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Defs, Ellipse, RadialGradient, Stop } from 'react-native-svg';
import { COLORS } from '../constants/colors';

const STOPS = [
    [0, 0.37],
    [0.3, 0.31],
    [0.5, 0.19],
    [0.7, 0.06],
    [1, 0],
];

export default function Glow() {
    const gradientId = useId();
    return (
        <Svg width="100%" height={220} style={styles.glow} aria-hidden>
            <Defs>
                <RadialGradient id={gradientId}>
                    {STOPS.map(([offset, opacity]) => (
                        <Stop
                            key={offset}
                            offset={offset}
                            stopColor={COLORS.glow}
                            stopOpacity={opacity}
                        />
                    ))}
                </RadialGradient>
            </Defs>
            <Ellipse cx="50%" cy={18} rx={375} ry={195} fill={`url(#${gradientId})`} />
        </Svg>
    );
}

const styles = StyleSheet.create({
    glow: { position: 'absolute', top: 0, left: 0, pointerEvents: 'none' },
});
