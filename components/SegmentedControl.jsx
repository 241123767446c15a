import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, TOUCH_TARGET } from '../constants/layout';
import StyledText from './StyledText';
import Touchable from './Touchable';

/** A single choice among two or three `options`: `{ value, label }`. */
export default function SegmentedControl({ label, options, value, onChange, disabled = false }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.track}>
            {options.map((option) => {
                const isSelected = option.value === value;
                return (
                    <Touchable
                        key={option.value}
                        role="radio"
                        aria-checked={isSelected}
                        disabled={disabled}
                        onPress={() => onChange(option.value)}
                        style={[styles.segment, isSelected && styles.selected]}
                    >
                        <StyledText
                            variant="bodyStrong"
                            color={isSelected ? COLORS.onAction : COLORS.text}
                        >
                            {option.label}
                        </StyledText>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create({
    track: {
        flexDirection: 'row',
        padding: 3,
        borderRadius: RADII.field,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    segment: {
        flex: 1,
        minHeight: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.field - 4,
    },
    selected: { backgroundColor: COLORS.action },
});
