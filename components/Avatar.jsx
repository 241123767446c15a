import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII } from '../constants/layout';
import { addAlpha } from '../utils/colors';
import StyledText from './StyledText';

function getInitials(name) {
    const words = name.trim().split(/\s+/).slice(0, 2);
    return words
        .map(([firstCharacter]) => firstCharacter)
        .join('')
        .toUpperCase();
}

export default function Avatar({ name }) {
    return (
        <View style={styles.avatar} aria-hidden>
            <StyledText variant="captionStrong" color={COLORS.actionText} allowFontScaling={false}>
                {getInitials(name)}
            </StyledText>
        </View>
    );
}

const styles = StyleSheet.create({
    avatar: {
        width: 40,
        height: 40,
        alignItems: 'center',
        justifyContent: 'center',
        borderRadius: RADII.capsule,
        backgroundColor: addAlpha(COLORS.actionText, 0.12),
    },
});
