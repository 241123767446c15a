import { ActivityIndicator, StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, TOUCH_TARGET } from '../constants/layout';
import { getTintedSurface } from '../utils/colors';
import ActionGradient from './ActionGradient';
import Icon from './Icon';
import StyledText from './StyledText';
import Touchable from './Touchable';

const CONTENT_COLORS = {
    primary: COLORS.onAction,
    secondary: COLORS.text,
    destructive: COLORS.error,
};
const LOADING_OPACITY = 0.8;

/** @param variant primary, secondary or destructive */
export default function Button({
    label,
    icon,
    variant = 'primary',
    isSmall = false,
    isLoading = false,
    disabled = false,
    style,
    ...touchableProps
}) {
    const color = CONTENT_COLORS[variant];
    return (
        <Touchable
            aria-label={label}
            aria-busy={isLoading}
            disabled={disabled || isLoading}
            disabledOpacity={isLoading ? LOADING_OPACITY : undefined}
            style={[styles.button, styles[variant], isSmall && styles.small, style]}
            {...touchableProps}
        >
            {variant === 'primary' && <ActionGradient />}
            {isLoading && <ActivityIndicator color={color} aria-hidden />}
            {icon && !isLoading && <Icon name={icon} size={isSmall ? 16 : 18} color={color} />}
            <StyledText
                variant={isSmall ? 'bodyStrong' : 'subtitle'}
                color={color}
                isCentered
                style={styles.label}
            >
                {label}
            </StyledText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: {
        minHeight: 54,
        flexDirection: 'row',
        alignItems: 'center',
        justifyContent: 'center',
        gap: 8,
        paddingHorizontal: 24,
        paddingVertical: 6,
        borderRadius: RADII.capsule,
        overflow: 'hidden',
        isolation: 'isolate',
    },
    small: { minHeight: TOUCH_TARGET, paddingHorizontal: 12 },
    secondary: {
        backgroundColor: COLORS.control,
        borderWidth: 1,
        borderColor: COLORS.strongBorder,
    },
    destructive: { ...getTintedSurface(COLORS.error), borderWidth: 1 },
    label: { flexShrink: 1 },
});
