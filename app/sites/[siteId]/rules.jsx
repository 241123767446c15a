import IconButton from '../../../components/IconButton';
import NotPermittedScreen from '../../../components/NotPermittedScreen';
import EmptyRules from '../../../components/Rules/EmptyRules';
import RuleList from '../../../components/Rules/RuleList';
import RuleSheet from '../../../components/Rules/RuleSheet';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useItemSheet } from '../../../hooks/useItemSheet';
import { useSite } from '../../../hooks/useSite';
import { useSiteDevices } from '../../../hooks/useSiteDevices';
import { listTriggerDevices } from '../../../utils/rules';

export default function RulesScreen() {
    const site = useSite();
    const devices = useSiteDevices(site.id);
    const sheet = useItemSheet();
    if (!site.permissions.canManageRules) {
        return <NotPermittedScreen title="Rules" subtitle={site.name} />;
    }

    const hasEnoughDevices = listTriggerDevices(devices).length > 0;
    const handleAdd = () => sheet.open(null);
    const addButton = hasEnoughDevices && (
        <IconButton icon="plus" label="Add rule" onPress={handleAdd} />
    );
    const emptyState = (
        <EmptyRules siteId={site.id} hasEnoughDevices={hasEnoughDevices} onAdd={handleAdd} />
    );

    return (
        <Screen header={<StackHeader title="Rules" subtitle={site.name} action={addButton} />}>
            <RuleList site={site} devices={devices} emptyState={emptyState} onEdit={sheet.open} />
            <RuleSheet
                visible={sheet.visible}
                site={site}
                rule={sheet.item}
                devices={devices}
                onClose={sheet.close}
            />
        </Screen>
    );
}
