import { router } from 'expo-router';
import { useState } from 'react';
import QuickAction from '../Control/QuickAction';
import AmendSheet from './AmendSheet';

export default function AmendScheduleAction({ site }) {
    const [isAmending, setIsAmending] = useState(false);

    function handlePress() {
        if (site.nextEvent) setIsAmending(true);
        else router.push(`/sites/${site.id}/schedule`);
    }

    return (
        <>
            <QuickAction
                icon="calendar-clock-outline"
                label="Amend schedule"
                onPress={handlePress}
            />
            <AmendSheet visible={isAmending} site={site} onClose={() => setIsAmending(false)} />
        </>
    );
}
