import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { useNow } from '../../hooks/useNow';
import { getProblemAppearance } from '../../utils/problems';
import { formatPastTime } from '../../utils/time';
import Notice from '../Notice';
import StyledText from '../StyledText';
import ProblemRemedy from './ProblemRemedy';

export default function ExpandedProblem({ site, problem }) {
    const now = useNow();
    const sinceText = formatPastTime(problem.since, site.timeZone, now);
    const isTimeInTitle = problem.message.endsWith(sinceText);
    return (
        <Notice
            title={problem.message}
            message={problem.advice}
            {...getProblemAppearance(problem.kind)}
        >
            <View style={styles.footer}>
                {!isTimeInTitle && (
                    <StyledText
                        variant="caption"
                        color={COLORS.secondaryText}
                        style={styles.since}
                    >{`Since ${sinceText}`}</StyledText>
                )}
                <ProblemRemedy site={site} problem={problem} style={styles.remedy} />
            </View>
        </Notice>
    );
}

const styles = StyleSheet.create({
    footer: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginTop: 4 },
    since: { flex: 1 },
    // The touch target extends into the card's padding.
    remedy: { marginVertical: -12 },
});
