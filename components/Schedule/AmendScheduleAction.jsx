import { router } from 'expo-router';
import QuickAction from '../Control/QuickAction';

export default function AmendScheduleAction({ site }) {
    return (
        <QuickAction
            icon="calendar-clock-outline"
            label="Amend schedule"
            onPress={() => router.push(`/sites/${site.id}/schedule`)}
        />
    );
}
