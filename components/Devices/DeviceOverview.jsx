import { StyleSheet, View } from 'react-native';
import { useGetDeviceQuery } from '../../store/devices/endpoints';
import { getDeviceAppearance } from '../../utils/devices';
import StateRing from '../StateRing';
import StyledText from '../StyledText';
import DeviceControl from './DeviceControl';
import DeviceNote from './DeviceNote';
import DeviceReadings from './DeviceReadings';

// Heartbeats change the readings without a socket message.
const READING_POLL_OPTIONS = { pollingInterval: 30_000, refetchOnMountOrArgChange: true };
// A longer name is truncated in the header, so it is repeated in full.
const MAX_HEADER_NAME_LENGTH = 18;

export default function DeviceOverview({ site, device }) {
    useGetDeviceQuery({ siteId: site.id, deviceId: device.id }, READING_POLL_OPTIONS);
    const { icon, color, label } = getDeviceAppearance(device, site.invertColours);

    return (
        <View style={styles.overview}>
            <View style={styles.state}>
                {device.name.length > MAX_HEADER_NAME_LENGTH && (
                    <StyledText variant="subtitle" isCentered style={styles.name}>
                        {device.name}
                    </StyledText>
                )}
                <StateRing icon={icon} color={color} size={120} />
                <StyledText
                    variant={device.state === 'unknown' ? 'title' : 'headline'}
                    color={color}
                    isCentered
                >
                    {label}
                </StyledText>
                <DeviceNote device={device} isCentered />
            </View>
            <DeviceControl device={device} />
            <DeviceReadings device={device} />
        </View>
    );
}

const styles = StyleSheet.create({
    overview: { gap: 12 },
    state: { alignItems: 'center', gap: 6, paddingBottom: 6 },
    name: { marginBottom: 6 },
});
