import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { ACTIONS } from '../../constants/devices';
import { useApiAction } from '../../hooks/useApiAction';
import { selectIsOnline } from '../../store/connection/slice';
import { useUpdateScheduleEntryMutation } from '../../store/schedule/endpoints';
import { getActionAppearance, getWeekdayName } from '../../utils/schedule';
import { joinParts } from '../../utils/text';
import Row from '../Row';
import Toggle from '../Toggle';

export default function EntryRow({ site, entry, onEdit }) {
    const isOnline = useSelector(selectIsOnline);
    const runAction = useApiAction();
    const [updateEntry, { isLoading }] = useUpdateScheduleEntryMutation();
    const { icon, color } = getActionAppearance(entry.action, site.invertColours);
    const rowProps = {
        icon,
        iconColor: entry.enabled ? color : COLORS.neutral,
        title: entry.time,
        subtitle: joinParts(ACTIONS[entry.action].label, !entry.enabled && 'Switched off'),
    };
    if (!site.permissions.canEditSchedule) return <Row accessible {...rowProps} />;

    const label = `${getWeekdayName(entry.weekday)} ${entry.time} ${entry.action}`;
    return (
        <View style={styles.row}>
            <View style={styles.content}>
                <Row {...rowProps} aria-label={`Edit ${label}`} trailing={false} onPress={onEdit} />
            </View>
            <Toggle
                label={label}
                value={entry.enabled}
                disabled={!isOnline || isLoading}
                onChange={(enabled) =>
                    runAction(updateEntry({ siteId: site.id, entryId: entry.id, enabled }))
                }
            />
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    content: { flex: 1 },
});
