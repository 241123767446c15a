import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { CARD_PADDING, RADII } from '../constants/layout';

/** One slice of a card, so that a virtualised list can draw its rows as one. */
export default function GroupItem({ isFirst, isLast, children }) {
    return (
        <View style={[styles.item, isFirst && styles.first, isLast && styles.last]}>
            {!isFirst && <View style={styles.divider} />}
            {children}
        </View>
    );
}

const styles = StyleSheet.create({
    item: {
        paddingHorizontal: CARD_PADDING,
        borderLeftWidth: 1,
        borderRightWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.card,
    },
    first: {
        paddingTop: 4,
        borderTopWidth: 1,
        borderTopLeftRadius: RADII.card,
        borderTopRightRadius: RADII.card,
    },
    last: {
        paddingBottom: 4,
        borderBottomWidth: 1,
        borderBottomLeftRadius: RADII.card,
        borderBottomRightRadius: RADII.card,
    },
    divider: { height: 1, backgroundColor: COLORS.divider },
});
