import NotPermittedScreen from '../../../components/NotPermittedScreen';
import RulesContent from '../../../components/Rules/RulesContent';
import { useSite } from '../../../hooks/useSite';

export default function RulesScreen() {
    const site = useSite();
    if (!site.permissions.canManageRules)
        return <NotPermittedScreen title="Rules" subtitle={site.name} />;

    return <RulesContent site={site} />;
}
