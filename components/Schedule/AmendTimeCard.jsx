import moment from 'moment-timezone';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useServices } from '../../hooks/useServices';
import { preventLineBreaks } from '../../utils/text';
import { formatDateTime, formatTime } from '../../utils/time';
import Card from '../Card';
import Chip from '../Chip';
import { fieldStyles } from '../fieldStyles';
import StyledText from '../StyledText';

const SHIFTS = [
    { minutes: -30, label: '−30 min', spokenLabel: '30 minutes earlier' },
    { minutes: 30, label: '+30 min', spokenLabel: '30 minutes later' },
    { minutes: 60, label: '+1 h', spokenLabel: '1 hour later' },
];

/** `value` is an ISO 8601 instant. Shifts count from the time of the site's next event. */
export default function AmendTimeCard({
    site: { nextEvent, timeZone },
    value,
    isInvalid,
    onChange,
}) {
    const { DateTimePicker } = useServices();
    const chipStyle = useIsCompact() && styles.compactChip;
    const [isPicking, setIsPicking] = useState(false);
    const localValue = moment.tz(value, timeZone);
    const isSameDay = localValue.isSame(nextEvent.originalAt, 'day');
    const formatOriginalTime = isSameDay ? formatTime : formatDateTime;
    const originalText = formatOriginalTime(nextEvent.originalAt, timeZone);

    function renderShift({ minutes, label, spokenLabel }) {
        const shiftedAt = moment(nextEvent.at).add(minutes, 'minutes').toISOString();
        const isSelected = shiftedAt === value;
        return (
            <Chip
                key={minutes}
                role="checkbox"
                label={label}
                aria-label={spokenLabel}
                isSelected={isSelected}
                onPress={() => onChange(isSelected ? nextEvent.at : shiftedAt)}
                style={chipStyle}
            />
        );
    }

    return (
        <Card style={[styles.card, isInvalid && fieldStyles.invalid]}>
            <StyledText variant="caption" color={COLORS.secondaryText} isCentered>
                {localValue.format('dddd D MMMM')}
                {value !== nextEvent.originalAt && (
                    <>
                        {' · was '}
                        <Text style={styles.originalTime}>{preventLineBreaks(originalText)}</Text>
                    </>
                )}
            </StyledText>
            <StyledText variant="display" isCentered isTabular>
                {formatTime(value, timeZone)}
            </StyledText>
            <View style={styles.shifts}>
                {SHIFTS.map(renderShift)}
                <Chip
                    role="button"
                    icon="clock"
                    label="Pick"
                    onPress={() => setIsPicking(true)}
                    style={chipStyle}
                />
            </View>
            <DateTimePicker
                visible={isPicking}
                title="New time"
                mode="datetime"
                value={localValue.toDate()}
                timeZone={timeZone}
                onChange={(date) => onChange(moment(date).startOf('minute').toISOString())}
                onClose={() => setIsPicking(false)}
            />
        </Card>
    );
}

const styles = StyleSheet.create({
    card: { gap: 2, paddingHorizontal: 6, paddingBottom: 12 },
    originalTime: { textDecorationLine: 'line-through' },
    shifts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', columnGap: 5 },
    compactChip: { width: '45%' },
});
