import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';
import { GAP } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectSiteDevices } from '../../store/devices/slice';
import SectionLabel from '../SectionLabel';
import DeviceTile from './DeviceTile';

/** A titled grid of the site's devices that pass `isIncluded`. Each tile reads its own device. */
export default function DeviceGrid({ siteId, title, isIncluded }) {
    const columnCount = useIsCompact() ? 1 : 2;
    const deviceIds = useSelector(
        (state) =>
            selectSiteDevices(state, siteId)
                .filter(isIncluded)
                .map(({ id }) => id),
        shallowEqual,
    );
    if (deviceIds.length === 0) return null;

    return (
        <View>
            <SectionLabel>{title}</SectionLabel>
            <View style={styles.grid}>
                {deviceIds.map((deviceId) => (
                    <View key={deviceId} style={[styles.cell, { width: `${100 / columnCount}%` }]}>
                        <DeviceTile siteId={siteId} deviceId={deviceId} />
                    </View>
                ))}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -GAP / 2 },
    cell: { padding: GAP / 2 },
});
