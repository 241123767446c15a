import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { TOUCH_TARGET } from '../constants/layout';
import StyledText from './StyledText';
import Touchable from './Touchable';

export default function TextButton({ label, color = COLORS.actionText, style, ...touchableProps }) {
    return (
        <Touchable aria-label={label} style={[styles.button, style]} {...touchableProps}>
            <StyledText variant="bodyStrong" color={color}>
                {label}
            </StyledText>
        </Touchable>
    );
}

const styles = StyleSheet.create({
    button: { minHeight: TOUCH_TARGET, minWidth: TOUCH_TARGET, justifyContent: 'center' },
});
