import { useController } from 'react-hook-form';
import { useSelector } from 'react-redux';
import { DEVICE_TYPES } from '../../constants/devices';
import { LEVELS } from '../../constants/levels';
import { useSiteDevices } from '../../hooks/useSiteDevices';
import { selectAreDevicesLoaded } from '../../store/devices/slice';
import { isLock } from '../../utils/devices';
import { canManageLevel } from '../../utils/members';
import DevicePlaceholder from '../Devices/DevicePlaceholder';
import FieldError from '../FieldError';
import FieldGroupLabel from '../FieldGroupLabel';
import InlineMessage from '../InlineMessage';
import RowGroup from '../RowGroup';
import SegmentedControl from '../SegmentedControl';
import ToggleRow from '../ToggleRow';

function KeyholderFields({ control, siteId }) {
    const locks = useSiteDevices(siteId, isLock);
    const areLocksLoaded = useSelector((state) => selectAreDevicesLoaded(state, siteId));
    const { field: canArm } = useController({ control, name: 'canArm' });
    const { field: lockIds, fieldState } = useController({ control, name: 'lockIds' });
    if (!areLocksLoaded) {
        return <DevicePlaceholder siteId={siteId} subject="the locks" itemCount={2} />;
    }

    function handleLockChange(lockId, isAllowed) {
        const isSelected = (id) => (id === lockId ? isAllowed : lockIds.value.includes(id));
        lockIds.onChange(locks.map(({ id }) => id).filter(isSelected));
    }

    return (
        <>
            <FieldGroupLabel>Allowed to</FieldGroupLabel>
            <RowGroup>
                <ToggleRow
                    icon="shield-check-outline"
                    title="Arm and disarm"
                    subtitle="CCTV"
                    value={canArm.value}
                    onChange={canArm.onChange}
                />
                {locks.map((lock) => (
                    <ToggleRow
                        key={lock.id}
                        icon={DEVICE_TYPES[lock.type].icon}
                        title={`Open ${lock.name}`}
                        subtitle={DEVICE_TYPES[lock.type].label}
                        value={lockIds.value.includes(lock.id)}
                        onChange={(isAllowed) => handleLockChange(lock.id, isAllowed)}
                    />
                ))}
            </RowGroup>
            <FieldError message={fieldState.error?.message} />
        </>
    );
}

/** The fields `level`, `canArm` and `lockIds`, with only the levels that the caller may give. */
export default function AccessFields({ control, site }) {
    const { field: level } = useController({ control, name: 'level' });
    const options = Object.entries(LEVELS)
        .filter(([value]) => canManageLevel(site.permissions, value))
        .map(([value, { label }]) => ({ value, label }));

    return (
        <>
            <SegmentedControl
                label="Level"
                options={options}
                value={level.value}
                onChange={level.onChange}
            />
            {level.value === 'user' ? (
                <KeyholderFields control={control} siteId={site.id} />
            ) : (
                <InlineMessage icon="info">{LEVELS[level.value].description}</InlineMessage>
            )}
        </>
    );
}
