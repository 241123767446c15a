import moment from 'moment-timezone';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { DAY_MINUTES } from '../../utils/armedPeriods';
import { getShortWeekdayName, getWeekdayName } from '../../utils/schedule';
import { MINUTE_MS } from '../../utils/time';
import StyledText from '../StyledText';

export const DAY_LABEL_WIDTH = 44;

const formatPercentOfDay = (minuteCount) => `${(100 * minuteCount) / DAY_MINUTES}%`;
const formatMinute = (minute) => moment.utc(minute * MINUTE_MS).format('HH:mm');

function describePeriods(periods) {
    if (periods.length === 0) return 'not armed';
    if (periods[0].end - periods[0].start === DAY_MINUTES) return 'armed all day';
    const ranges = periods.map(
        ({ start, end }) => `${formatMinute(start)} to ${formatMinute(end)}`,
    );
    return `armed ${ranges.join(' and ')}`;
}

/** One day of the week chart. `currentMinute` is null on every day but today. */
export default function DayBar({ weekday, periods, color, currentMinute }) {
    const isToday = currentMinute !== null;
    return (
        <View
            accessible
            role="img"
            aria-label={`${getWeekdayName(weekday)}: ${describePeriods(periods)}`}
            style={styles.row}
        >
            <StyledText
                variant={isToday ? 'smallStrong' : 'small'}
                color={isToday ? COLORS.text : COLORS.secondaryText}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
            >
                {getShortWeekdayName(weekday)}
            </StyledText>
            <View style={styles.bar}>
                <View style={styles.track}>
                    {periods.map(({ start, end }) => (
                        <View
                            key={start}
                            style={[
                                styles.period,
                                {
                                    left: formatPercentOfDay(start),
                                    width: formatPercentOfDay(end - start),
                                    backgroundColor: color,
                                },
                            ]}
                        />
                    ))}
                </View>
                {isToday && (
                    <View style={[styles.marker, { left: formatPercentOfDay(currentMinute) }]} />
                )}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center' },
    label: { width: DAY_LABEL_WIDTH },
    bar: { flex: 1 },
    track: {
        height: 14,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.border,
        overflow: 'hidden',
    },
    period: { position: 'absolute', top: 0, bottom: 0 },
    marker: {
        position: 'absolute',
        top: -4,
        bottom: -4,
        width: 2,
        marginLeft: -1,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.text,
    },
});
