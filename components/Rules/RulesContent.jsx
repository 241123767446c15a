import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useSiteDevices } from '../../hooks/useSiteDevices';
import { reconnectRequested, selectIsOffline } from '../../store/connection/slice';
import { selectAreDevicesLoaded, selectDeviceLoadStatus } from '../../store/devices/slice';
import { useListRulesQuery } from '../../store/rules/endpoints';
import { listTriggerDevices } from '../../utils/rules';
import ErrorState from '../ErrorState';
import IconButton from '../IconButton';
import QueryContent from '../QueryContent';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import Skeleton from '../Skeleton';
import StackHeader from '../StackHeader';
import EmptyRules from './EmptyRules';
import RuleList from './RuleList';
import RuleSheet from './RuleSheet';

const CARD_HEIGHT = 150;

function DevicePlaceholder({ siteId }) {
    const dispatch = useDispatch();
    const hasFailed = useSelector(
        (state) => selectIsOffline(state) || selectDeviceLoadStatus(state, siteId) === 'failed',
    );
    if (!hasFailed) return <Skeleton itemHeight={CARD_HEIGHT} />;
    return <ErrorState subject="the rules" onRetry={() => dispatch(reconnectRequested())} />;
}

export default function RulesContent({ site }) {
    const query = useListRulesQuery({ siteId: site.id });
    const devices = useSiteDevices(site.id);
    const areDevicesLoaded = useSelector((state) => selectAreDevicesLoaded(state, site.id));
    const [editor, setEditor] = useState({ visible: false, rule: null });
    const hasEnoughDevices = listTriggerDevices(devices).length > 0;
    const handleAdd = () => setEditor({ visible: true, rule: null });
    const addButton = hasEnoughDevices && (
        <IconButton icon="plus" label="Add rule" onPress={handleAdd} />
    );

    return (
        <Screen header={<StackHeader title="Rules" subtitle={site.name} action={addButton} />}>
            {query.currentData && areDevicesLoaded ? (
                <RuleList
                    site={site}
                    rules={query.currentData}
                    devices={devices}
                    emptyState={
                        <EmptyRules
                            siteId={site.id}
                            hasEnoughDevices={hasEnoughDevices}
                            onAdd={handleAdd}
                        />
                    }
                    onEdit={(rule) => setEditor({ visible: true, rule })}
                    onRefresh={query.refetch}
                />
            ) : (
                <ScrollContent>
                    <QueryContent
                        query={query}
                        subject="the rules"
                        skeletonItemHeight={CARD_HEIGHT}
                    >
                        {() => <DevicePlaceholder siteId={site.id} />}
                    </QueryContent>
                </ScrollContent>
            )}
            <RuleSheet
                {...editor}
                site={site}
                devices={devices}
                onClose={() => setEditor((current) => ({ ...current, visible: false }))}
            />
        </Screen>
    );
}
