import { StyleSheet } from 'react-native';
import { GAP, TOUCH_TARGET } from '../../constants/layout';
import { getTintedSurface } from '../../utils/colors';
import { getProblemAppearance } from '../../utils/problems';
import Card from '../Card';
import Icon from '../Icon';
import StyledText from '../StyledText';

export default function CollapsedProblem({ problem, onExpand }) {
    const { icon, color } = getProblemAppearance(problem.kind);
    return (
        <Card
            aria-label={problem.message}
            aria-expanded={false}
            onPress={onExpand}
            style={[styles.card, getTintedSurface(color)]}
        >
            <Icon name={icon} size={18} color={color} />
            <StyledText variant="captionStrong" color={color} style={styles.text}>
                {problem.message}
            </StyledText>
            <Icon name="chevron-down" size={18} color={color} />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: {
        minHeight: TOUCH_TARGET,
        flexDirection: 'row',
        alignItems: 'center',
        gap: GAP,
        paddingVertical: 8,
    },
    text: { flex: 1 },
});
