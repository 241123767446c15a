import { useWindowDimensions } from 'react-native';
import { COMPACT_WIDTH } from '../constants/layout';

/** True on a narrow phone, or when large text leaves as little room. */
export function useIsCompact() {
    const { width, fontScale } = useWindowDimensions();
    return width / fontScale < COMPACT_WIDTH;
}
