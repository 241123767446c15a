import { useIsFocused } from 'expo-router';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

function subscribeToAppState(onChange) {
    const subscription = AppState.addEventListener('change', onChange);
    return () => subscription.remove();
}

const getIsInForeground = () => AppState.currentState !== 'background';

/** False while the app is in the background, or another screen covers the caller's. */
export function useIsOnScreen() {
    const isFocused = useIsFocused();
    const isInForeground = useSyncExternalStore(subscribeToAppState, getIsInForeground);
    return isFocused && isInForeground;
}
