import IconButton from '../../../components/IconButton';
import EntryList from '../../../components/Schedule/EntryList';
import EntrySheet from '../../../components/Schedule/EntrySheet';
import Screen from '../../../components/Screen';
import StackHeader from '../../../components/StackHeader';
import { useItemSheet } from '../../../hooks/useItemSheet';
import { useSite } from '../../../hooks/useSite';
import { useZoneSubtitle } from '../../../hooks/useZoneSubtitle';

export default function ScheduleScreen() {
    const site = useSite();
    const subtitle = useZoneSubtitle(site);
    const sheet = useItemSheet();
    const handleAdd = () => sheet.open(null);
    const addButton = site.permissions.canEditSchedule && (
        <IconButton icon="plus" label="Add entry" onPress={handleAdd} />
    );

    return (
        <Screen header={<StackHeader title="Schedule" subtitle={subtitle} action={addButton} />}>
            <EntryList site={site} onAdd={handleAdd} onEdit={sheet.open} />
            <EntrySheet
                visible={sheet.visible}
                site={site}
                entry={sheet.item}
                onClose={sheet.close}
            />
        </Screen>
    );
}
