import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { CARD_PADDING, GAP } from '../../constants/layout';
import { describeStreamFailure } from '../../utils/describeStreamFailure';
import AppText from '../AppText';
import Button from '../Button';
import Icon from '../Icon';

export default function StreamFailure({ failure, onReconnect }) {
    const { icon, title, message, canReconnect } = describeStreamFailure(failure);
    return (
        <View aria-live="polite" style={styles.container}>
            <Icon name={icon} size={36} color={COLORS.neutral} />
            <AppText role="heading" variant="header" isCentered>
                {title}
            </AppText>
            <AppText variant="caption" color={COLORS.secondaryText} isCentered>
                {message}
            </AppText>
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
