import { createContext, useContext, useId, useLayoutEffect } from 'react';

export const OverlayStackContext = createContext(null);

/** Returns whether the calling overlay is the most recently opened of those that are `visible`. */
export function useIsTopOverlay(visible) {
    const overlayId = useId();
    const { openIds, setOpenIds } = useContext(OverlayStackContext);

    useLayoutEffect(() => {
        if (!visible) return undefined;
        setOpenIds((ids) => [...ids, overlayId]);
        return () => setOpenIds((ids) => ids.filter((id) => id !== overlayId));
    }, [overlayId, setOpenIds, visible]);

    return openIds.at(-1) === overlayId;
}
