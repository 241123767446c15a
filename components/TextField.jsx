import { useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { Pressable, StyleSheet, TextInput, View } from 'react-native';
import { COLORS } from '../constants/colors';
import FieldError from './FieldError';
import { fieldStyles, INPUT_APPEARANCE_PROPS } from './fieldStyles';
import StyledText from './StyledText';

/** A labelled input for the field `name` of a react-hook-form. */
export default function TextField({ control, name, rules, label, hint, ...inputProps }) {
    const {
        field: { value, onChange, onBlur },
        fieldState: { error },
    } = useController({ control, name, rules });
    const inputRef = useRef(null);
    const [isFocused, setIsFocused] = useState(false);

    function handleBlur() {
        setIsFocused(false);
        onBlur();
    }

    return (
        <View style={styles.field}>
            <Pressable
                accessible={false}
                tabIndex={-1}
                onPress={() => inputRef.current.focus()}
                style={[
                    fieldStyles.box,
                    isFocused && fieldStyles.focused,
                    error && fieldStyles.invalid,
                ]}
            >
                <StyledText variant="small" color={COLORS.secondaryText} aria-hidden>
                    {label}
                </StyledText>
                <TextInput
                    ref={inputRef}
                    aria-label={label}
                    value={value}
                    onChangeText={onChange}
                    onFocus={() => setIsFocused(true)}
                    onBlur={handleBlur}
                    style={[fieldStyles.input, value !== '' && fieldStyles.filled]}
                    {...INPUT_APPEARANCE_PROPS}
                    {...inputProps}
                />
            </Pressable>
            <FieldError message={error?.message} />
            {hint && !error && (
                <StyledText variant="caption" color={COLORS.secondaryText}>
                    {hint}
                </StyledText>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    field: { gap: 8 },
});
