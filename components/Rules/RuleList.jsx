import { FlatList } from 'react-native';
import { GAP } from '../../constants/layout';
import { useListPadding } from '../../hooks/useListPadding';
import PullToRefresh from '../PullToRefresh';
import RuleCard from './RuleCard';

/** A deleted device leaves the store before its rules do, so those rules are dropped here. */
function attachDevices(rules, devices) {
    const findDevice = (deviceId) => devices.find(({ id }) => id === deviceId);
    return rules
        .map((rule) => ({
            ...rule,
            triggerDevice: findDevice(rule.triggerDeviceId),
            targetDevice: findDevice(rule.targetDeviceId),
        }))
        .filter(({ triggerDevice, targetDevice }) => triggerDevice && targetDevice);
}

export default function RuleList({ site, rules, devices, emptyState, onEdit, onRefresh }) {
    const padding = useListPadding();
    return (
        <FlatList
            data={attachDevices(rules, devices)}
            contentContainerStyle={[padding, { gap: GAP }]}
            refreshControl={<PullToRefresh onRefresh={onRefresh} />}
            ListEmptyComponent={emptyState}
            renderItem={({ item }) => (
                <RuleCard site={site} rule={item} onEdit={() => onEdit(item)} />
            )}
        />
    );
}
