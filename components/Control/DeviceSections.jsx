import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { SECTION_GAP } from '../../constants/layout';
import { reconnectRequested, selectIsOffline } from '../../store/connection/slice';
import {
    selectAreDevicesLoaded,
    selectDeviceLoadStatus,
    selectSiteDevices,
} from '../../store/devices/slice';
import { isLock, isOutput, isRecorder, isSensor } from '../../utils/devices';
import Button from '../Button';
import EmptyState from '../EmptyState';
import ErrorState from '../ErrorState';
import Skeleton from '../Skeleton';
import DeviceGrid from './DeviceGrid';

function DeviceSections({ siteId, canPairDevices }) {
    const dispatch = useDispatch();
    const isOffline = useSelector(selectIsOffline);
    const hasFailed = useSelector((state) => selectDeviceLoadStatus(state, siteId) === 'failed');
    const isLoaded = useSelector((state) => selectAreDevicesLoaded(state, siteId));
    const hasDevices = useSelector((state) => selectSiteDevices(state, siteId).length > 0);

    if (hasFailed || (isOffline && !isLoaded)) {
        return <ErrorState subject="the devices" onRetry={() => dispatch(reconnectRequested())} />;
    }
    if (!isLoaded) {
        return (
            <View style={styles.skeleton}>
                <Skeleton itemCount={2} itemHeight={120} />
            </View>
        );
    }
    if (!hasDevices) {
        return (
            <EmptyState
                icon="link-variant"
                title="Pair your first device"
                message={
                    canPairDevices
                        ? 'Add a CCTV recorder, lock or sensor by its serial number.'
                        : 'An admin can add a CCTV recorder, lock or sensor to this site.'
                }
            >
                {canPairDevices && (
                    <Button
                        label="Pair device"
                        icon="plus"
                        onPress={() => router.push(`/sites/${siteId}/pair-device`)}
                    />
                )}
            </EmptyState>
        );
    }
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
    skeleton: { marginTop: SECTION_GAP },
});
