import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { LOW_BATTERY_PERCENT } from '../../constants/devices';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import { capitalize } from '../../utils/text';
import { formatAge } from '../../utils/time';
import Card from '../Card';
import Icon from '../Icon';
import StyledText from '../StyledText';

const NO_READING = '–';

function describeBattery(battery) {
    if (battery === null) return { icon: 'battery-outline', value: NO_READING };
    const value = `${battery}%`;
    return battery < LOW_BATTERY_PERCENT
        ? { icon: 'battery-low', value, color: COLORS.warning }
        : { icon: 'battery-high', value };
}

function describeSignal(signalStrength) {
    if (signalStrength === null) return { icon: 'signal-cellular-outline', value: NO_READING };
    if (signalStrength >= 60) return { icon: 'signal-cellular-3', value: 'Strong' };
    if (signalStrength >= 30) return { icon: 'signal-cellular-2', value: 'Fair' };
    return { icon: 'signal-cellular-1', value: 'Weak', color: COLORS.warning };
}

function Reading({ label, icon, value, color = COLORS.actionText }) {
    const isCompact = useIsCompact();
    return (
        <Card
            accessible
            aria-label={`${label}: ${value === NO_READING ? 'not reported' : value}`}
            style={[styles.reading, !isCompact && styles.equalWidth]}
        >
            <Icon name={icon} color={color} style={styles.icon} />
            <StyledText variant="rowTitle">{value}</StyledText>
            <StyledText variant="small" color={COLORS.secondaryText}>
                {label}
            </StyledText>
        </Card>
    );
}

export default function DeviceReadings({ device }) {
    const now = useNow();
    return (
        <View style={styles.row}>
            <Reading label="Battery" {...describeBattery(device.battery)} />
            <Reading
                label="Signal"
                {...describeSignal(device.isOffline ? null : device.signalStrength)}
            />
            <Reading
                label="Last seen"
                icon="clock-outline"
                value={device.lastSeen ? capitalize(formatAge(device.lastSeen, now)) : 'Never'}
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: 8 },
    reading: { flexGrow: 1, padding: 12, gap: 1 },
    equalWidth: { flexBasis: 0 },
    icon: { marginBottom: 6 },
});
