import { useState } from 'react';
import Chip from '../Chip';
import OptionSheet from '../OptionSheet';

/** A chip that opens a choice among `options`. Choosing `allOption` gives undefined. */
export default function FilterChip({ title, allOption, options, value, onChange }) {
    const [isChoosing, setIsChoosing] = useState(false);
    const allOptions = [allOption, ...options];
    const label = allOptions.find((option) => option.value === value)?.label ?? title;

    return (
        <>
            <Chip
                role="button"
                label={label}
                aria-label={`${title}: ${label}`}
                trailingIcon="chevron-down"
                isSelected={value !== undefined}
                onPress={() => setIsChoosing(true)}
            />
            <OptionSheet
                visible={isChoosing}
                title={title}
                options={allOptions}
                value={value}
                onChange={onChange}
                onClose={() => setIsChoosing(false)}
            />
        </>
    );
}
