import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { getProblemAppearance } from '../../utils/problems';
import { formatCount } from '../../utils/text';
import InlineMessage from '../InlineMessage';

const MAX_LISTED_COUNT = 2;

export default function ProblemSummary({ problems }) {
    const unlistedCount = problems.length - MAX_LISTED_COUNT;
    return (
        <View style={styles.list}>
            {problems.slice(0, MAX_LISTED_COUNT).map(({ kind, message }) => (
                <InlineMessage key={kind} {...getProblemAppearance(kind)}>
                    {message}
                </InlineMessage>
            ))}
            {unlistedCount > 0 && (
                <InlineMessage icon="plus" color={COLORS.warning}>
                    {formatCount(unlistedCount, 'more problem')}
                </InlineMessage>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    list: { gap: 6 },
});
