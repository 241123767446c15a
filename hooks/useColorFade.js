import { useAnimatedStyle, withTiming } from 'react-native-reanimated';

const FADE_TIMING = { duration: 250 };

/** Returns an animated style whose `propertyName` cross-fades when `color` changes. */
export function useColorFade(propertyName, color) {
    return useAnimatedStyle(() => ({ [propertyName]: withTiming(color, FADE_TIMING) }));
}
