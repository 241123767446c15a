import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import AboutFooter from '../../components/Settings/AboutFooter';
import AccountCard from '../../components/Settings/AccountCard';
import InvertColoursSettings from '../../components/Settings/InvertColoursSettings';
import NotificationSettings from '../../components/Settings/NotificationSettings';
import TabHeader from '../../components/TabHeader';

export default function SettingsScreen() {
    return (
        <Screen header={<TabHeader title="Settings" />}>
            <ScrollContent hasTabBar>
                <AccountCard />
                <NotificationSettings />
                <InvertColoursSettings />
                <AboutFooter />
            </ScrollContent>
        </Screen>
    );
}
