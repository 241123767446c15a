import { Text } from 'react-native';
import { COLORS } from '../constants/colors';
import { TEXT_STYLES } from '../constants/typography';

const LARGE_FONT_SIZE = 20;

export default function StyledText({
    variant = 'body',
    color = COLORS.text,
    isCentered = false,
    isTabular = false,
    style,
    ...textProps
}) {
    const textStyle = TEXT_STYLES[variant];
    return (
        <Text
            maxFontSizeMultiplier={textStyle.fontSize >= LARGE_FONT_SIZE ? 1.2 : 1.6}
            style={[
                textStyle,
                { color },
                isCentered && { textAlign: 'center' },
                isTabular && { fontVariant: ['tabular-nums'] },
                style,
            ]}
            {...textProps}
        />
    );
}
