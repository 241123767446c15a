import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { DEVICE_TYPES } from '../../constants/devices';
import { GUTTER } from '../../constants/layout';
import { useLoadDevices } from '../../hooks/useLoadDevices';
import { useSiteDevices } from '../../hooks/useSiteDevices';
import { selectIsOnline } from '../../store/connection/slice';
import { selectSiteOptions } from '../../store/sites/selectors';
import Badge from '../Badge';
import Spacer from '../Spacer';
import FilterChip from './FilterChip';

export default function EventFilters({ filter: { siteId, deviceId }, onChange }) {
    const isOnline = useSelector(selectIsOnline);
    const siteOptions = useSelector(selectSiteOptions);
    const devices = useSiteDevices(siteId);
    useLoadDevices(siteId);
    const deviceOptions = devices.map(({ id, name, type }) => ({
        value: id,
        label: name,
        icon: DEVICE_TYPES[type].icon,
    }));

    return (
        <View style={styles.row}>
            <FilterChip
                title="Site"
                allOption={{ label: 'All sites' }}
                options={siteOptions}
                value={siteId}
                onChange={(chosenId) => onChange({ siteId: chosenId })}
            />
            {siteId && (
                <FilterChip
                    title="Device"
                    allOption={{ label: 'All devices', icon: 'view-grid-outline' }}
                    options={deviceOptions}
                    value={deviceId}
                    onChange={(chosenId) => onChange({ siteId, deviceId: chosenId })}
                />
            )}
            <Spacer />
            {isOnline && <Badge label="Live" color={COLORS.secure} />}
        </View>
    );
}

const styles = StyleSheet.create({
    row: {
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: GUTTER,
        paddingBottom: 4,
    },
});
