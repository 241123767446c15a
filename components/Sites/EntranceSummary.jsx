import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { resolveStateColor } from '../../utils/colors';
import { formatCount } from '../../utils/text';
import StyledText from '../StyledText';

const MAX_DOT_COUNT = 5;

/** "All entrances closed" needs every entrance to be online and reporting closed. */
function describeEntrances({ entranceCount, openEntranceCount, closedEntranceCount }) {
    if (entranceCount === 0) return 'No entrances paired';
    if (openEntranceCount > 0) return `${formatCount(openEntranceCount, 'entrance')} open`;
    if (closedEntranceCount === entranceCount) return 'All entrances closed';
    return `${formatCount(entranceCount - closedEntranceCount, 'entrance')} unknown`;
}

export default function EntranceSummary({ site }) {
    const dotColors = Array.from(
        { length: Math.min(site.entranceCount, MAX_DOT_COUNT) },
        (_, index) =>
            index < site.openEntranceCount
                ? resolveStateColor('open', site.invertColours)
                : COLORS.strongBorder,
    );
    return (
        <View style={styles.row}>
            {dotColors.length > 0 && (
                <View style={styles.dots}>
                    {dotColors.map((backgroundColor, index) => (
                        <View key={index} style={[styles.dot, { backgroundColor }]} />
                    ))}
                </View>
            )}
            <StyledText
                variant="caption"
                color={site.openEntranceCount > 0 ? COLORS.text : COLORS.secondaryText}
                style={styles.text}
            >
                {describeEntrances(site)}
            </StyledText>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 8 },
    dots: { flexDirection: 'row', gap: 4 },
    dot: { width: 7, height: 7, borderRadius: RADII.capsule },
    text: { flex: 1 },
});
