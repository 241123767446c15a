import { useState } from 'react';
import FieldError from './FieldError';
import OptionSheet from './OptionSheet';
import PickerField from './PickerField';

/** A field that opens an `OptionSheet` of `options`. */
export default function SelectField({ label, options, value, errorMessage, ...sheetProps }) {
    const [isChoosing, setIsChoosing] = useState(false);
    const selectedOption = options.find((option) => option.value === value);

    return (
        <>
            <PickerField
                label={label}
                valueText={selectedOption?.label ?? 'Not chosen'}
                icon="chevron-down"
                isInvalid={Boolean(errorMessage)}
                onPress={() => setIsChoosing(true)}
            />
            <FieldError message={errorMessage} />
            <OptionSheet
                visible={isChoosing}
                title={label}
                options={options}
                value={value}
                onClose={() => setIsChoosing(false)}
                {...sheetProps}
            />
        </>
    );
}
