import { StyleSheet, View } from 'react-native';
import Chip from './Chip';

/** A single choice among `options`: `{ value, label, icon? }`. */
export default function ChipGroup({ label, options, value, onChange }) {
    return (
        <View role="radiogroup" aria-label={label} style={styles.group}>
            {options.map((option) => (
                <Chip
                    key={option.value}
                    label={option.label}
                    icon={option.icon}
                    isSelected={option.value === value}
                    onPress={() => onChange(option.value)}
                />
            ))}
        </View>
    );
}

const styles = StyleSheet.create({
    group: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, rowGap: 2 },
});
