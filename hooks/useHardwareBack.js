import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Handles Android's back button in place of the navigator, while `isEnabled`. */
export function useHardwareBack(onBack, isEnabled) {
    const handleBack = useEffectEvent(onBack);

    useEffect(() => {
        if (!isEnabled || Platform.OS !== 'android') return undefined;
        const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
            handleBack();
            return true;
        });
        return () => subscription.remove();
    }, [isEnabled]);
}
