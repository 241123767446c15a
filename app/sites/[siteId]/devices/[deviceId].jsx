import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import DeviceOverview from '../../../../components/Devices/DeviceOverview';
import EditDeviceSheet from '../../../../components/Devices/EditDeviceSheet';
import MissingDeviceScreen from '../../../../components/Devices/MissingDeviceScreen';
import EventList from '../../../../components/Events/EventList';
import IconButton from '../../../../components/IconButton';
import Screen from '../../../../components/Screen';
import StackHeader from '../../../../components/StackHeader';
import { UPDATING_MESSAGE } from '../../../../constants/connection';
import { DEVICE_TYPES } from '../../../../constants/devices';
import { useIsUpdating } from '../../../../hooks/useIsUpdating';
import { useSite } from '../../../../hooks/useSite';
import { selectDevice } from '../../../../store/devices/slice';
import { joinParts } from '../../../../utils/text';

export default function DeviceScreen() {
    const { deviceId } = useLocalSearchParams();
    const site = useSite();
    const device = useSelector((state) => selectDevice(state, site.id, deviceId));
    const isUpdating = useIsUpdating(site.id);
    const [isEditing, setIsEditing] = useState(false);
    if (!device) return <MissingDeviceScreen site={site} />;

    const editButton = site.permissions.canManageDevices && (
        <IconButton icon="edit-2" label="Edit device" onPress={() => setIsEditing(true)} />
    );
    const subtitle = isUpdating
        ? UPDATING_MESSAGE
        : joinParts(DEVICE_TYPES[device.type].label, site.name);

    return (
        <Screen
            header={<StackHeader title={device.name} subtitle={subtitle} action={editButton} />}
        >
            <EventList
                filter={{ siteId: site.id, deviceId }}
                hasDeviceNames={false}
                header={<DeviceOverview site={site} device={device} />}
            />
            <EditDeviceSheet
                visible={isEditing}
                device={device}
                onClose={() => setIsEditing(false)}
            />
        </Screen>
    );
}
