import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import Icon from './Icon';
import StyledText from './StyledText';

export default function InlineMessage({
    icon,
    color = COLORS.secondaryText,
    children,
    ...viewProps
}) {
    return (
        <View style={styles.row} {...viewProps}>
            <Icon name={icon} size={15} color={color} style={styles.icon} />
            <StyledText variant="caption" color={color} style={styles.text}>
                {children}
            </StyledText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 8 },
    icon: { marginTop: 2 },
    text: { flex: 1 },
});
