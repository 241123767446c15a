import { StyleSheet, View } from 'react-native';
import { getShortWeekdayName, getWeekdayName, WEEKDAYS } from '../../utils/schedule';
import Chip from '../Chip';
import SectionLabel from '../SectionLabel';
import TextButton from '../TextButton';

const WORKING_WEEKDAYS = [1, 2, 3, 4, 5];

/** `value` lists ISO weekdays in ascending order, exactly one unless `isMultiple`. */
export default function WeekdayPicker({ value, isMultiple, onChange }) {
    const label = isMultiple ? 'Days' : 'Day';

    function handlePress(pressedWeekday) {
        const toggledWeekdays = WEEKDAYS.filter(
            (weekday) => value.includes(weekday) !== (weekday === pressedWeekday),
        );
        onChange(isMultiple ? toggledWeekdays : [pressedWeekday]);
    }

    return (
        <View>
            <View style={styles.header}>
                <SectionLabel isFlush>{label}</SectionLabel>
                {isMultiple && (
                    <View style={styles.presets}>
                        <TextButton label="Mon to Fri" onPress={() => onChange(WORKING_WEEKDAYS)} />
                        <TextButton label="Every day" onPress={() => onChange(WEEKDAYS)} />
                    </View>
                )}
            </View>
            <View role={isMultiple ? 'group' : 'radiogroup'} aria-label={label} style={styles.grid}>
                {WEEKDAYS.map((weekday) => (
                    <Chip
                        key={weekday}
                        role={isMultiple ? 'checkbox' : 'radio'}
                        label={getShortWeekdayName(weekday)}
                        aria-label={getWeekdayName(weekday)}
                        isSelected={value.includes(weekday)}
                        onPress={() => handlePress(weekday)}
                        style={styles.day}
                    />
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    header: {
        minHeight: 32,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignContent: 'center',
        alignItems: 'center',
        justifyContent: 'space-between',
    },
    presets: { flexDirection: 'row', gap: 18 },
    grid: { flexDirection: 'row', flexWrap: 'wrap', rowGap: 2, marginHorizontal: -4 },
    day: { minWidth: '25%', paddingHorizontal: 4 },
});
