import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button while the calling component is mounted. The newest caller wins. */
export function useHardwareBack(onBack) {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, []);
}
