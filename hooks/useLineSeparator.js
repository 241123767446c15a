import { useIsCompact } from './useIsCompact';

/** Returns the separator of two parts that share a line, unless they would wrap. */
export function useLineSeparator() {
    return useIsCompact() ? '\n' : ' · ';
}
