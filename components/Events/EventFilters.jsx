import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { GUTTER } from '../../constants/layout';
import { selectSiteIds } from '../../store/sites/slice';
import DeviceFilter from './DeviceFilter';
import SiteFilter from './SiteFilter';

export default function EventFilters({ filter, onChange }) {
    const hasSites = useSelector((state) => selectSiteIds(state).length > 0);
    if (!hasSites) return null;

    return (
        <View style={styles.row}>
            <SiteFilter filter={filter} onChange={onChange} />
            <DeviceFilter filter={filter} onChange={onChange} />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 8, paddingHorizontal: GUTTER, paddingBottom: 4 },
});
