const SAMPLE_ALERTS = {
    flood: { type: 'flood', message: 'Water detected at Test sensor' },
    contact: { type: 'entranceOpened', message: 'Test gate opened' },
};

/** A `PushGateway` that shows no notification, and emits an alert only on demand. */
export function createFakePush() {
    const handlers = new Set();
    let isRegistered = false;
    let isPermissionGranted = true;
    let alertCount = 0;

    return {
        async register() {
            isRegistered = true;
            return { isPermissionGranted };
        },
        unregister() {
            isRegistered = false;
        },
        onAlert(handler) {
            handlers.add(handler);
            return () => handlers.delete(handler);
        },

        /** @param kind flood or contact */
        emitAlert(kind, site, status = 'notShown') {
            if (!isRegistered) return;
            alertCount += 1;
            const alert = {
                ...SAMPLE_ALERTS[kind],
                id: `fake-${alertCount}`,
                siteId: site.id,
                siteName: site.name,
                deviceId: null,
                createdAt: new Date().toISOString(),
                acknowledgedAt: null,
                acknowledgedByName: null,
            };
            handlers.forEach((handler) => handler(alert, status));
        },
        isRegistered: () => isRegistered,
        /** Takes effect at the next `register`. */
        setPermissionGranted(value) {
            isPermissionGranted = value;
        },
    };
}
