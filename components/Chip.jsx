import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, TOUCH_TARGET } from '../constants/layout';
import { addAlpha } from '../utils/colors';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

/** @param role radio, checkbox or button */
export default function Chip({
    label,
    icon,
    trailingIcon,
    maxLineCount,
    isSelected = false,
    role = 'radio',
    style,
    ...touchableProps
}) {
    const color = isSelected ? COLORS.actionText : COLORS.text;
    return (
        <Touchable
            role={role}
            aria-label={label}
            aria-checked={role === 'button' ? undefined : isSelected}
            style={[styles.target, style]}
            {...touchableProps}
        >
            <View style={[styles.chip, isSelected && styles.selected]}>
                {icon && <Icon name={icon} size={16} color={color} />}
                <StyledText
                    variant="captionStrong"
                    color={color}
                    numberOfLines={maxLineCount}
                    style={styles.label}
                >
                    {label}
                </StyledText>
                {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
            </View>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    target: {
        minHeight: TOUCH_TARGET,
        minWidth: TOUCH_TARGET,
        maxWidth: '100%',
        flexShrink: 1,
        justifyContent: 'center',
    },
    chip: {
        minHeight: 38,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 6,
        paddingHorizontal: 13,
        paddingVertical: 6,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.control,
    },
    selected: { borderColor: COLORS.action, backgroundColor: addAlpha(COLORS.action, 0.22) },
    label: { flexShrink: 1 },
});
