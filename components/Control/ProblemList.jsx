import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { useNow } from '../../hooks/useNow';
import { getProblemAppearance } from '../../utils/problems';
import { formatPastTime } from '../../utils/time';
import AppText from '../AppText';
import Notice from '../Notice';
import ProblemRemedy from './ProblemRemedy';

export default function ProblemList({ site }) {
    const now = useNow();
    return site.problems.map((problem) => (
        <View key={problem.kind} style={styles.problem}>
            <Notice
                title={problem.message}
                message={problem.advice}
                {...getProblemAppearance(problem.kind)}
            >
                <View style={styles.footer}>
                    <AppText variant="caption" color={COLORS.secondaryText} style={styles.since}>
                        {`Since ${formatPastTime(problem.since, site.timeZone, now)}`}
                    </AppText>
                    <ProblemRemedy site={site} problem={problem} style={styles.remedy} />
                </View>
            </Notice>
        </View>
    ));
}

const styles = StyleSheet.create({
    problem: { marginTop: GAP },
    footer: { flexDirection: 'row', alignItems: 'center', gap: GAP, marginTop: 4 },
    since: { flex: 1 },
    // The touch target extends into the card's padding.
    remedy: { marginVertical: -12 },
});
