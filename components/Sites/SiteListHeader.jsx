import { router } from 'expo-router';
import { useSelector } from 'react-redux';
import { UPDATING_MESSAGE } from '../../constants/connection';
import { useNow } from '../../hooks/useNow';
import { selectConnectionStatus } from '../../store/connection/slice';
import { selectUser } from '../../store/session/slice';
import AlertBell from '../Alerts/AlertBell';
import IconButton from '../IconButton';
import TabHeader from '../TabHeader';

const DAY_PERIODS = [
    { name: 'evening', startHour: 18 },
    { name: 'afternoon', startHour: 12 },
    { name: 'morning', startHour: 0 },
];

function findDayPeriod(now) {
    return DAY_PERIODS.find(({ startHour }) => new Date(now).getHours() >= startHour);
}

export default function SiteListHeader() {
    const user = useSelector(selectUser);
    const now = useNow();
    const firstName = user?.displayName.split(' ')[0];
    const greeting = `Good ${findDayPeriod(now).name}, ${firstName}`;
    const isConnecting = useSelector(selectConnectionStatus) === 'connecting';

    return (
        <TabHeader title="Your sites" overline={isConnecting ? UPDATING_MESSAGE : greeting}>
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
