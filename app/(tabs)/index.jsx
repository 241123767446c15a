import Screen from '../../components/Screen';
import SiteList from '../../components/Sites/SiteList';
import SiteListHeader from '../../components/Sites/SiteListHeader';

export default function SiteListScreen() {
    return (
        <Screen header={<SiteListHeader />}>
            <SiteList />
        </Screen>
    );
}
