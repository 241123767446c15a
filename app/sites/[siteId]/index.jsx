import { useDispatch } from 'react-redux';
import CctvCard from '../../../components/Control/CctvCard';
import ControlHeader from '../../../components/Control/ControlHeader';
import DeviceSections from '../../../components/Control/DeviceSections';
import ProblemList from '../../../components/Control/ProblemList';
import QuickActionRow from '../../../components/Control/QuickActionRow';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import { useSite } from '../../../hooks/useSite';
import { reconnectRequested } from '../../../store/connection/slice';

export default function ControlScreen() {
    const dispatch = useDispatch();
    const site = useSite();

    return (
        <Screen header={<ControlHeader site={site} />}>
            <ScrollContent onRefresh={() => dispatch(reconnectRequested())}>
                <CctvCard site={site} />
                <ProblemList site={site} />
                <QuickActionRow site={site} />
                <DeviceSections
                    siteId={site.id}
                    canPairDevices={site.permissions.canManageDevices}
                />
            </ScrollContent>
        </Screen>
    );
}
