import { PortalProvider } from '@gorhom/portal';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { OverlayStackContext } from '../hooks/useIsTopOverlay';

/** Draws sheets and dialogs above `children`, which screen readers skip while one is open. */
export default function OverlayProvider({ children }) {
    const [openIds, setOpenIds] = useState([]);
    const stack = useMemo(() => ({ openIds, setOpenIds }), [openIds]);

    return (
        <OverlayStackContext value={stack}>
            <PortalProvider>
                <View aria-hidden={openIds.length > 0} collapsable={false} style={styles.content}>
                    {children}
                </View>
            </PortalProvider>
        </OverlayStackContext>
    );
}

const styles = StyleSheet.create({
    content: { flex: 1 },
});
