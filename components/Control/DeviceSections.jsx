import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { SECTION_GAP } from '../../constants/layout';
import {
    selectAreDevicesLoaded,
    selectDeviceLoadStatus,
    selectSiteDevices,
} from '../../store/devices/slice';
import { isLock, isOutput, isRecorder, isSensor } from '../../utils/devices';
import DevicePlaceholder from '../Devices/DevicePlaceholder';
import DeviceGrid from './DeviceGrid';
import EmptyDevices from './EmptyDevices';

function DeviceSections({ siteId, canPairDevices }) {
    const hasFailed = useSelector((state) => selectDeviceLoadStatus(state, siteId) === 'failed');
    const isLoaded = useSelector((state) => selectAreDevicesLoaded(state, siteId));
    const hasDevices = useSelector((state) => selectSiteDevices(state, siteId).length > 0);

    if (hasFailed || !isLoaded) {
        return (
            <View style={styles.placeholder}>
                <DevicePlaceholder
                    siteId={siteId}
                    subject="the devices"
                    itemCount={2}
                    itemHeight={120}
                />
            </View>
        );
    }
    if (!hasDevices) return <EmptyDevices siteId={siteId} canPairDevices={canPairDevices} />;
    return (
        <>
            <DeviceGrid siteId={siteId} title="Locks" isIncluded={isLock} />
            <DeviceGrid siteId={siteId} title="Sensors" isIncluded={isSensor} />
            <DeviceGrid siteId={siteId} title="Outputs" isIncluded={isOutput} />
            <DeviceGrid siteId={siteId} title="Recorders" isIncluded={isRecorder} />
        </>
    );
}

export default memo(DeviceSections);

const styles = StyleSheet.create({
    placeholder: { marginTop: SECTION_GAP },
});
