import moment from 'moment-timezone';
import { useState } from 'react';
import Button from '../../components/Button';
import Sheet from '../../components/Sheet';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { FONTS } from '../../constants/typography';

const INPUT_STYLE = {
    padding: 16,
    border: `1px solid ${COLORS.strongBorder}`,
    borderRadius: RADII.field,
    background: COLORS.card,
    color: COLORS.text,
    colorScheme: 'dark',
    font: `20px ${FONTS.semibold}`,
};

function PickerInput({ title, mode, value, timeZone, onChange, onClose }) {
    const localValue = moment.tz(value, timeZone);
    const [text, setText] = useState(
        localValue.format(mode === 'time' ? 'HH:mm' : 'YYYY-MM-DDTHH:mm'),
    );

    function handleDone() {
        const datePrefix = mode === 'time' ? localValue.format('YYYY-MM-DDT') : '';
        onChange(moment.tz(datePrefix + text, timeZone).toDate());
        onClose();
    }

    return (
        <>
            <input
                aria-label={`${title} value`}
                type={mode === 'time' ? 'time' : 'datetime-local'}
                value={text}
                onChange={(event) => setText(event.target.value)}
                style={INPUT_STYLE}
            />
            <Button label="Done" disabled={text === ''} onPress={handleDone} />
        </>
    );
}

export default function BrowserDateTimePicker({ visible, ...inputProps }) {
    return (
        <Sheet visible={visible} title={inputProps.title} onClose={inputProps.onClose}>
            <PickerInput {...inputProps} />
        </Sheet>
    );
}
