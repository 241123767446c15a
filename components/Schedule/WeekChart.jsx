import moment from 'moment-timezone';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useNow } from '../../hooks/useNow';
import { countArmedHours, DAY_MINUTES, listArmedPeriods } from '../../utils/armedPeriods';
import { addAlpha, resolveStateColor } from '../../utils/colors';
import { joinParts } from '../../utils/text';
import { formatForeignTimeZone } from '../../utils/time';
import Card from '../Card';
import StyledText from '../StyledText';
import DayBar, { DAY_LABEL_WIDTH } from './DayBar';

// Each inner label is centred on its hour, and the outer ones take half a column.
const HOUR_LABELS = [
    { text: '00', style: { flex: 1, textAlign: 'left' } },
    ...['06', '12', '18'].map((text) => ({ text, style: { flex: 2, textAlign: 'center' } })),
    { text: '24', style: { flex: 1, textAlign: 'right' } },
];
const WEEK_HOURS = (7 * DAY_MINUTES) / 60;

export default function WeekChart({ site, entries }) {
    const localNow = moment.tz(useNow(), site.timeZone);
    const currentMinute = localNow.hours() * 60 + localNow.minutes();
    const days = listArmedPeriods(entries);
    const color = resolveStateColor('armed', site.invertColours);
    const summary = entries.some(({ enabled }) => enabled)
        ? `Armed ${countArmedHours(days)} of ${WEEK_HOURS} hours`
        : 'Every entry is switched off';

    return (
        <Card style={styles.card}>
            <View aria-hidden style={styles.axis}>
                {HOUR_LABELS.map(({ text, style }) => (
                    <StyledText
                        key={text}
                        style={style}
                        variant="small"
                        color={COLORS.secondaryText}
                        isTabular
                    >
                        {text}
                    </StyledText>
                ))}
            </View>
            {days.map(({ weekday, periods }) => (
                <DayBar
                    key={weekday}
                    weekday={weekday}
                    periods={periods}
                    color={addAlpha(color, 0.75)}
                    currentMinute={weekday === localNow.isoWeekday() ? currentMinute : null}
                />
            ))}
            <View style={styles.legend}>
                <View style={[styles.dot, { backgroundColor: color }]} />
                <StyledText variant="caption" color={COLORS.secondaryText} style={styles.summary}>
                    {joinParts(summary, formatForeignTimeZone(localNow, site.timeZone))}
                </StyledText>
            </View>
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 10 },
    axis: { flexDirection: 'row', marginLeft: DAY_LABEL_WIDTH },
    legend: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 7,
        marginTop: 2,
        marginLeft: DAY_LABEL_WIDTH,
    },
    dot: { width: 7, height: 7, borderRadius: RADII.capsule },
    summary: { flex: 1 },
});
