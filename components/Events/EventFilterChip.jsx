import Chip from '../Chip';

/** Shows `selectedLabel`, or `allLabel` while the filter `name` is not set. */
export default function EventFilterChip({ name, allLabel, selectedLabel, onPress }) {
    const label = selectedLabel ?? allLabel;
    return (
        <Chip
            role="button"
            label={label}
            aria-label={`${name}: ${label}`}
            maxLineCount={1}
            trailingIcon="chevron-down"
            isSelected={selectedLabel !== undefined}
            onPress={onPress}
        />
    );
}
