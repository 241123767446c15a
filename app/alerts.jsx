import AlertList from '../components/Alerts/AlertList';
import Screen from '../components/Screen';
import StackHeader from '../components/StackHeader';

export default function AlertsScreen() {
    return (
        <Screen header={<StackHeader title="Alerts" subtitle="All your sites" />}>
            <AlertList />
        </Screen>
    );
}
