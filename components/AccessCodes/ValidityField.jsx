import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useIsCompact';
import { formatPeriodBoundary, movePeriodStart, VALIDITY_PRESETS } from '../../utils/accessCodes';
import { joinParts } from '../../utils/text';
import { formatForeignTimeZone } from '../../utils/time';
import ChipGroup from '../ChipGroup';
import DateTimeField from '../DateTimeField';
import FieldError from '../FieldError';
import SectionLabel from '../SectionLabel';

const PRESET_OPTIONS = [
    ...Object.entries(VALIDITY_PRESETS).map(([value, { label }]) => ({ value, label })),
    { value: 'custom', label: 'Custom' },
];

function BoundaryField({ value, timeZone, now, ...fieldProps }) {
    return (
        <DateTimeField
            mode="datetime"
            value={value}
            valueText={formatPeriodBoundary(value, timeZone, now)}
            timeZone={timeZone}
            {...fieldProps}
        />
    );
}

/** `onChange` receives a `validity` of `resolvePeriod`. Picking a time makes the period custom. */
export default function ValidityField({ preset, period, errorMessage, timeZone, now, onChange }) {
    const isCompact = useIsCompact();
    const boundaryProps = { timeZone, now, style: !isCompact && styles.half };

    function handlePeriodChange(changes) {
        onChange({ preset: 'custom', period: { ...period, ...changes } });
    }

    function handlePresetChange(chosenPreset) {
        if (chosenPreset === 'custom') handlePeriodChange({});
        else onChange({ preset: chosenPreset });
    }

    return (
        <View style={styles.field}>
            <SectionLabel isFlush>
                {joinParts('Valid', formatForeignTimeZone(period.validFrom, timeZone))}
            </SectionLabel>
            <ChipGroup
                label="Valid"
                options={PRESET_OPTIONS}
                value={preset}
                onChange={handlePresetChange}
            />
            <View style={[styles.boundaries, !isCompact && styles.row]}>
                <BoundaryField
                    label="From"
                    value={period.validFrom}
                    onChange={(validFrom) => handlePeriodChange(movePeriodStart(period, validFrom))}
                    {...boundaryProps}
                />
                <BoundaryField
                    label="Until"
                    value={period.validTo}
                    isInvalid={Boolean(errorMessage)}
                    onChange={(validTo) => handlePeriodChange({ validTo })}
                    {...boundaryProps}
                />
            </View>
            <FieldError message={errorMessage} />
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 8, marginTop: 4 },
    boundaries: { gap: GAP },
    row: { flexDirection: 'row' },
    half: { flex: 1 },
});
