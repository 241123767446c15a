import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { selectSiteSummary } from '../../store/sites/selectors';
import { resolveStateColor } from '../../utils/colors';
import { formatCount } from '../../utils/text';
import Card from '../Card';
import StyledText from '../StyledText';

const MAX_SEGMENT_COUNT = 12;
const NUMBER_FORMAT = new Intl.NumberFormat('en-GB');

function describeArmedSites({ siteCount, armedCount }) {
    return `${NUMBER_FORMAT.format(armedCount)} of ${NUMBER_FORMAT.format(siteCount)} sites armed`;
}

/** One segment for each site. With more sites than fit, one for each state, in proportion. */
function listSegments({ siteCount, armedCount, disarmedCount }) {
    const groups = [
        { state: 'armed', count: armedCount },
        { state: 'disarmed', count: disarmedCount },
        { state: 'unknown', count: siteCount - armedCount - disarmedCount },
    ];
    if (siteCount > MAX_SEGMENT_COUNT) return groups.filter(({ count }) => count > 0);
    return groups.flatMap(({ state, count }) => Array(count).fill({ state, count: 1 }));
}

export default function SiteSummary() {
    const summary = useSelector(selectSiteSummary);
    const { problemCount, invertColours } = summary;

    return (
        <Card accessible style={styles.card}>
            <View style={styles.text}>
                <StyledText variant="subtitle">{describeArmedSites(summary)}</StyledText>
                {problemCount > 0 && (
                    <StyledText variant="smallStrong" color={COLORS.warning}>
                        {`${formatCount(problemCount, 'needs', 'need')} attention`}
                    </StyledText>
                )}
            </View>
            <View style={styles.bar}>
                {listSegments(summary).map(({ state, count }, index) => (
                    <View
                        key={index}
                        style={[
                            styles.segment,
                            {
                                flexGrow: count,
                                backgroundColor: resolveStateColor(state, invertColours),
                            },
                        ]}
                    />
                ))}
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 12 },
    text: {
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        columnGap: 12,
        rowGap: 2,
    },
    bar: { flexDirection: 'row', gap: 4 },
    // The basis keeps one site in a thousand visible.
    segment: { flexBasis: 8, height: 6, borderRadius: RADII.capsule },
});
