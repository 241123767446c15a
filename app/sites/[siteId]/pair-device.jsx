import PairDeviceForm from '../../../components/Devices/PairDeviceForm';
import NotPermittedScreen from '../../../components/NotPermittedScreen';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useSite } from '../../../hooks/useSite';

export default function PairDeviceScreen() {
    const site = useSite();
    if (!site.permissions.canManageDevices) {
        return <NotPermittedScreen title="Pair device" subtitle={site.name} />;
    }

    return (
        <Screen header={<StackHeader title="Pair device" subtitle={site.name} />}>
            <PairDeviceForm site={site} />
        </Screen>
    );
}
