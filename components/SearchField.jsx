import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, TOUCH_TARGET } from '../constants/layout';
import { fieldStyles, INPUT_APPEARANCE_PROPS } from './fieldStyles';
import Icon from './Icon';
import Touchable from './Touchable';

export default function SearchField({ label, value, onChange }) {
    return (
        <View style={styles.box}>
            <Icon name="search" size={18} color={COLORS.label} />
            <TextInput
                role="searchbox"
                aria-label={label}
                placeholder={label}
                value={value}
                onChangeText={onChange}
                autoCapitalize="none"
                autoCorrect={false}
                enterKeyHint="search"
                style={[fieldStyles.input, styles.input]}
                {...INPUT_APPEARANCE_PROPS}
            />
            {value !== '' && (
                <Touchable
                    aria-label="Clear search"
                    onPress={() => onChange('')}
                    style={styles.clearButton}
                >
                    <Icon name="x" size={18} color={COLORS.label} />
                </Touchable>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    box: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 10,
        paddingLeft: 16,
        borderRadius: RADII.capsule,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.control,
    },
    input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET },
    clearButton: {
        width: TOUCH_TARGET,
        height: TOUCH_TARGET,
        alignItems: 'center',
        justifyContent: 'center',
    },
});
