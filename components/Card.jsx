import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { CARD_PADDING, RADII } from '../constants/layout';
import Touchable from './Touchable';

export default function Card({ onPress, style, ...viewProps }) {
    if (!onPress) return <View style={[styles.card, style]} {...viewProps} />;
    return (
        <Touchable
            onPress={onPress}
            pressedScale={0.98}
            style={[styles.card, style]}
            {...viewProps}
        />
    );
}

const styles = StyleSheet.create({
    card: {
        padding: CARD_PADDING,
        borderRadius: RADII.card,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
});
