import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { CARD_PADDING, RADII } from '../constants/layout';
import { FONTS } from '../constants/typography';

export const fieldStyles = StyleSheet.create({
    box: {
        minHeight: 62,
        justifyContent: 'center',
        paddingHorizontal: CARD_PADDING,
        paddingVertical: 9,
        borderRadius: RADII.field,
        borderWidth: 1,
        borderColor: COLORS.strongBorder,
        backgroundColor: COLORS.card,
    },
    focused: { borderColor: COLORS.actionText },
    filled: { fontFamily: FONTS.semibold },
    invalid: { borderColor: COLORS.error },
    // The box shows the focus, so the input draws no outline of its own.
    input: {
        minHeight: 26,
        padding: 0,
        color: COLORS.text,
        fontFamily: FONTS.regular,
        fontSize: 15,
        outlineStyle: 'solid',
        outlineWidth: 0,
    },
});

export const INPUT_APPEARANCE_PROPS = {
    keyboardAppearance: 'dark',
    maxFontSizeMultiplier: 1.6,
    placeholderTextColor: COLORS.label,
    selectionColor: COLORS.actionText,
};
