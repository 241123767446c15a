import { router, Stack, useFocusEffect, useLocalSearchParams } from 'expo-router';
import { useCallback } from 'react';
import { useSelector } from 'react-redux';
import Screen from '../../../components/Screen';
import { STACK_OPTIONS } from '../../../constants/navigation';
import { useLoadDevices } from '../../../hooks/useLoadDevices';
import { selectConnectionStatus } from '../../../store/connection/slice';
import { selectSite } from '../../../store/sites/slice';

export const unstable_settings = { anchor: 'index' };

export default function SiteLayout() {
    const { siteId } = useLocalSearchParams();
    const hasSite = useSelector((state) => selectSite(state, siteId) !== undefined);
    const isConnecting = useSelector((state) => selectConnectionStatus(state) === 'connecting');
    const shouldDismiss = !hasSite && !isConnecting;
    useLoadDevices(hasSite ? siteId : undefined);

    useFocusEffect(
        useCallback(() => {
            if (shouldDismiss) router.dismissTo('/');
        }, [shouldDismiss]),
    );

    return hasSite ? <Stack screenOptions={STACK_OPTIONS} /> : <Screen />;
}
