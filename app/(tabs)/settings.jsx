import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import AccountCard from '../../components/Settings/AccountCard';
import TabHeader from '../../components/TabHeader';

export default function SettingsScreen() {
    return (
        <Screen header={<TabHeader title="Settings" />}>
            <ScrollContent hasTabBar>
                <AccountCard />
            </ScrollContent>
        </Screen>
    );
}
