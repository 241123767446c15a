import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { getTintedSurface } from '../utils/colors';
import Card from './Card';
import Icon from './Icon';
import StyledText from './StyledText';

/** A tinted card that explains a condition. `children` hold its actions. */
export default function Notice({ title, message, icon, color = COLORS.warning, children }) {
    return (
        <Card style={[styles.card, getTintedSurface(color)]}>
            {icon && <Icon name={icon} size={18} color={color} style={styles.icon} />}
            <View style={styles.text}>
                <StyledText variant="rowTitle" color={color}>
                    {title}
                </StyledText>
                {Boolean(message) && (
                    <StyledText variant="caption" color={COLORS.secondaryText}>
                        {message}
                    </StyledText>
                )}
                {children}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', gap: 10 },
    icon: { marginTop: 1 },
    text: { flex: 1, gap: 4 },
});
