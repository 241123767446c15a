import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { TOUCH_TARGET } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectDevice } from '../../store/devices/slice';
import { selectSite } from '../../store/sites/slice';
import { getDeviceAppearance, isRecorder } from '../../utils/devices';
import Card from '../Card';
import DeviceControl from '../Devices/DeviceControl';
import DeviceNote from '../Devices/DeviceNote';
import IconBadge from '../IconBadge';
import StyledText from '../StyledText';
import Touchable from '../Touchable';

// In half a row, a longer name would take three lines, and a longer word would be split.
const MAX_HALF_WIDTH_NAME_LENGTH = 20;
const MAX_HALF_WIDTH_WORD_LENGTH = 11;

function fitsHalfWidth(name) {
    return (
        name.length <= MAX_HALF_WIDTH_NAME_LENGTH &&
        name.split(' ').every((word) => word.length <= MAX_HALF_WIDTH_WORD_LENGTH)
    );
}

function DeviceTile({ siteId, deviceId }) {
    const device = useSelector((state) => selectDevice(state, siteId, deviceId));
    const invertColours = useSelector((state) => selectSite(state, siteId)?.invertColours);
    const isCompact = useIsCompact();
    if (!device) return null;
    const isFullWidth = isCompact || !fitsHalfWidth(device.name);
    const { icon, color, label } = getDeviceAppearance(device, invertColours);

    return (
        <Card
            role="group"
            aria-label={device.name}
            style={[styles.tile, isFullWidth && styles.fullWidth]}
        >
            <View style={styles.state}>
                <Touchable
                    aria-label={`${device.name}, ${label}`}
                    accessibilityHint="Shows details and history"
                    onPress={() => router.push(`/sites/${siteId}/devices/${deviceId}`)}
                    style={styles.summary}
                >
                    <IconBadge icon={icon} color={color} />
                    <View style={styles.text}>
                        <StyledText variant="bodyStrong">{device.name}</StyledText>
                        <StyledText variant="captionStrong" color={color}>
                            {label}
                        </StyledText>
                    </View>
                </Touchable>
                <DeviceNote device={device} />
            </View>
            {!isRecorder(device) && <DeviceControl device={device} isSmall />}
        </Card>
    );
}

export default memo(DeviceTile);

const styles = StyleSheet.create({
    // Two tiles fit a row and grow to fill it, as does a tile without a neighbour.
    tile: { width: '40%', flexGrow: 1, justifyContent: 'space-between', gap: 10, padding: 11 },
    fullWidth: { width: '100%' },
    state: { gap: 6 },
    summary: { minHeight: TOUCH_TARGET, flexDirection: 'row', gap: 10, paddingVertical: 2 },
    text: { flex: 1, paddingTop: 1 },
});
