import { useState } from 'react';
import { useController } from 'react-hook-form';
import { COLORS } from '../../constants/colors';
import { getDeviceIcon } from '../../utils/devices';
import ChipGroup from '../ChipGroup';
import FieldError from '../FieldError';
import InlineMessage from '../InlineMessage';
import OptionSheet from '../OptionSheet';
import PickerField from '../PickerField';

const MAX_CHIP_COUNT = 4;

export default function LockField({ control, locks }) {
    const {
        field: { value, onChange },
        fieldState: { error },
    } = useController({ control, name: 'lockId' });
    const [isChoosing, setIsChoosing] = useState(false);
    const selectedLock = locks.find(({ id }) => id === value);
    const options = locks.map(({ id, name, type }) => ({
        value: id,
        label: name,
        icon: getDeviceIcon(type),
    }));
    const choiceProps = { options, value, onChange };

    return (
        <>
            {locks.length <= MAX_CHIP_COUNT ? (
                <ChipGroup label="Lock" {...choiceProps} />
            ) : (
                <PickerField
                    label="Lock"
                    valueText={selectedLock?.name ?? 'Choose a lock'}
                    icon="chevron-down"
                    isInvalid={Boolean(error)}
                    onPress={() => setIsChoosing(true)}
                />
            )}
            <FieldError message={error?.message} />
            {selectedLock?.isOffline && (
                <InlineMessage icon="alert-triangle" color={COLORS.warning}>
                    {selectedLock.name} is offline. It accepts no codes until it reconnects.
                </InlineMessage>
            )}
            <OptionSheet
                visible={isChoosing}
                title="Lock"
                searchLabel="Search locks"
                onClose={() => setIsChoosing(false)}
                {...choiceProps}
            />
        </>
    );
}
