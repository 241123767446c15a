import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { GAP } from '../../constants/layout';
import { selectSiteDevices } from '../../store/devices/slice';
import { selectSite } from '../../store/sites/slice';
import { canCommandDevice } from '../../utils/devices';
import SectionLabel from '../SectionLabel';
import DeviceTile from './DeviceTile';

function useDeviceIds({ siteId, isIncluded, isCommandable }) {
    return useSelector((state) => {
        const site = selectSite(state, siteId);
        if (!site) return [];
        return selectSiteDevices(state, siteId)
            .filter(isIncluded)
            .filter((device) => canCommandDevice(site.permissions, device) === isCommandable)
            .map(({ id }) => id);
    }, shallowEqual);
}

function TileRows({ siteId, deviceIds }) {
    if (deviceIds.length === 0) return null;
    return (
        <View style={styles.rows}>
            {deviceIds.map((deviceId) => (
                <DeviceTile key={deviceId} siteId={siteId} deviceId={deviceId} />
            ))}
        </View>
    );
}

/**
 * A titled grid of the site's devices that pass `isIncluded`. Tiles with a control are taller, so
 * they come first, in rows of their own.
 */
export default function DeviceGrid({ siteId, title, isIncluded }) {
    const commandableIds = useDeviceIds({ siteId, isIncluded, isCommandable: true });
    const readOnlyIds = useDeviceIds({ siteId, isIncluded, isCommandable: false });
    if (commandableIds.length + readOnlyIds.length === 0) return null;

    return (
        <View>
            <SectionLabel>{title}</SectionLabel>
            <View style={styles.grid}>
                <TileRows siteId={siteId} deviceIds={commandableIds} />
                <TileRows siteId={siteId} deviceIds={readOnlyIds} />
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { gap: GAP },
    rows: { flexDirection: 'row', flexWrap: 'wrap', gap: GAP },
});
