import { useController } from 'react-hook-form';
import { COLORS } from '../../constants/colors';
import { createDeviceOption } from '../../utils/deviceOptions';
import ChipGroup from '../ChipGroup';
import FieldError from '../FieldError';
import InlineMessage from '../InlineMessage';
import SelectField from '../SelectField';

const MAX_CHIP_COUNT = 4;

export default function LockField({ control, locks }) {
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'lockId' });
    const selectedLock = locks.find(({ id }) => id === value);
    const choiceProps = { label: 'Lock', options: locks.map(createDeviceOption), value, onChange };

    return (
        <>
            {locks.length > MAX_CHIP_COUNT ? (
                <SelectField
                    searchLabel="Search locks"
                    errorMessage={error?.message}
                    {...choiceProps}
                />
            ) : (
                <>
                    <ChipGroup {...choiceProps} />
                    <FieldError message={error?.message} />
                </>
            )}
            {selectedLock?.isOffline && (
                <InlineMessage icon="alert-triangle" color={COLORS.warning}>
                    {selectedLock.name} is offline. It accepts no codes until it reconnects.
                </InlineMessage>
            )}
        </>
    );
}
