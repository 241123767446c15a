import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { TOUCH_TARGET } from '../../constants/layout';
import Icon from '../Icon';
import StyledText from '../StyledText';
import TextButton from '../TextButton';

/** One line about the schedule, which ends in a text button if it has `buttonProps`. */
export default function ScheduleLine({
    icon,
    color = COLORS.secondaryText,
    buttonProps,
    children,
}) {
    return (
        <View style={styles.line}>
            <Icon name={icon} size={15} color={color} />
            <StyledText variant="caption" color={color} style={styles.text}>
                {children}
            </StyledText>
            {buttonProps && <TextButton style={styles.button} {...buttonProps} />}
        </View>
    );
}

const styles = StyleSheet.create({
    line: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
    text: { flex: 1, paddingVertical: 6 },
    button: { alignItems: 'flex-end' },
});
