import { useSelector } from 'react-redux';
import { selectAreDevicesLoaded } from '../../store/devices/slice';
import { useListRulesQuery } from '../../store/rules/endpoints';
import DevicePlaceholder from '../Devices/DevicePlaceholder';
import QueryList from '../QueryList';
import RuleCard from './RuleCard';

const CARD_HEIGHT = 150;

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

export default function RuleList({ site, devices, emptyState, onEdit }) {
    const query = useListRulesQuery({ siteId: site.id });
    const areDevicesLoaded = useSelector((state) => selectAreDevicesLoaded(state, site.id));
    const placeholder = (
        <DevicePlaceholder siteId={site.id} subject="the rules" itemHeight={CARD_HEIGHT} />
    );

    return (
        <QueryList
            query={query}
            subject="the rules"
            skeletonItemHeight={CARD_HEIGHT}
            sections={[{ key: 'rules', data: attachDevices(query.currentData ?? [], devices) }]}
            renderItem={({ item }) => (
                <RuleCard site={site} rule={item} onEdit={() => onEdit(item)} />
            )}
            emptyState={areDevicesLoaded ? emptyState : placeholder}
        />
    );
}
