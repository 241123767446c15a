import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { useNow } from '../../hooks/useNow';
import { selectUser } from '../../store/session/slice';
import AlertBell from '../Alerts/AlertBell';
import IconButton from '../IconButton';
import TabHeader from '../TabHeader';

function getGreeting(now) {
    const hour = new Date(now).getHours();
    if (hour < 12) return 'Good morning';
    return hour < 18 ? 'Good afternoon' : 'Good evening';
}

export default function SiteListHeader() {
    const user = useSelector(selectUser);
    const now = useNow();
    const firstName = user?.displayName.split(' ')[0];

    return (
        <TabHeader title="Your sites" overline={`${getGreeting(now)}, ${firstName}`}>
            {user?.canCreateSites && (
                <IconButton
                    icon="plus"
                    label="Add site"
                    onPress={() => router.push('/sites/new')}
                />
            )}
            <AlertBell />
        </TabHeader>
    );
}
