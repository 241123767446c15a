import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { CARD_PADDING, GAP } from '../../constants/layout';
import { describeStreamFailure } from '../../utils/describeStreamFailure';
import Button from '../Button';
import Icon from '../Icon';
import StyledText from '../StyledText';

export default function StreamFailure({ failure, onReconnect }) {
    const { icon, title, message, canReconnect } = describeStreamFailure(failure);
    return (
        <View aria-live="polite" style={styles.container}>
            <Icon name={icon} size={36} color={COLORS.neutral} />
            <StyledText role="heading" variant="header" isCentered>
                {title}
            </StyledText>
            <StyledText variant="caption" color={COLORS.secondaryText} isCentered>
                {message}
            </StyledText>
            {canReconnect && (
                <Button
                    label="Reconnect"
                    icon="refresh-cw"
                    isSmall
                    onPress={onReconnect}
                    style={styles.button}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    container: { alignItems: 'center', gap: 6, padding: CARD_PADDING },
    button: { marginTop: GAP, paddingHorizontal: 24 },
});
