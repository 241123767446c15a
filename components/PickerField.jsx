import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { fieldStyles } from './fieldStyles';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

/** A field whose value is chosen elsewhere, in a sheet or a picker that `onPress` opens. */
export default function PickerField({
    label,
    valueText,
    icon,
    isInvalid = false,
    style,
    ...touchableProps
}) {
    return (
        <Touchable
            aria-label={`${label}: ${valueText}`}
            pressedScale={0.985}
            style={[fieldStyles.box, styles.row, isInvalid && fieldStyles.invalid, style]}
            {...touchableProps}
        >
            <View style={styles.text}>
                <StyledText variant="small" color={COLORS.secondaryText}>
                    {label}
                </StyledText>
                <StyledText variant="bodyStrong">{valueText}</StyledText>
            </View>
            {icon && <Icon name={icon} size={18} color={COLORS.label} />}
        </Touchable>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 8 },
    text: { flex: 1, alignSelf: 'flex-start', gap: 4 },
});
