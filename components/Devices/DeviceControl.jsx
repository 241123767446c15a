import { useDispatch, useSelector } from 'react-redux';
import { ACTIONS } from '../../constants/devices';
import { commandRequested, selectRequestedAction } from '../../store/commands/slice';
import { selectDeviceLoadStatus } from '../../store/devices/slice';
import { selectSite } from '../../store/sites/slice';
import { canCommandDevice, isLock, isOutput } from '../../utils/devices';
import Button from '../Button';
import LockSlider from './LockSlider';

function getNextAction(device) {
    if (isLock(device)) return device.state === 'open' ? 'close' : 'open';
    if (isOutput(device)) return device.state === 'on' ? 'off' : 'on';
    return device.state === 'armed' ? 'disarm' : 'arm';
}

/** The control for a device's next action, or nothing if the member may not command it. */
export default function DeviceControl({ device, isSmall = false }) {
    const dispatch = useDispatch();
    const { id: deviceId, siteId, name } = device;
    const isPermitted = useSelector((state) => {
        const site = selectSite(state, siteId);
        return site !== undefined && canCommandDevice(site.permissions, device);
    });
    const isCurrent = useSelector((state) => selectDeviceLoadStatus(state, siteId) === 'current');
    const pendingAction =
        useSelector((state) => selectRequestedAction(state, deviceId)) ?? device.pendingAction;
    if (!isPermitted) return null;

    if (pendingAction) {
        return (
            <Button
                label={ACTIONS[pendingAction].pendingLabel}
                variant="secondary"
                isSmall={isSmall}
                isLoading
            />
        );
    }
    const action = getNextAction(device);
    const handleCommand = () => dispatch(commandRequested({ siteId, deviceId, action }));
    if (action === 'open') {
        return (
            <LockSlider
                lockName={name}
                isSmall={isSmall}
                disabled={!isCurrent}
                onOpen={handleCommand}
            />
        );
    }

    const { label } = ACTIONS[action];
    return (
        <Button
            label={label}
            aria-label={`${label} ${name}`}
            variant="secondary"
            isSmall={isSmall}
            disabled={!isCurrent}
            onPress={handleCommand}
        />
    );
}
