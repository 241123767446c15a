export function serializeDevice(device, stateVersion = device.stateVersion) {
    return {
        id: device.id,
        siteId: device.siteId,
        type: device.type,
        serial: device.serial,
        channel: device.channel,
        name: device.name,
        isImportant: device.isImportant,
        state: device.state,
        stateChangedAt: device.stateChangedAt,
        faultType: device.faultType,
        battery: device.battery,
        signalStrength: device.signalStrength,
        lastSeen: device.lastSeen,
        isOffline: device.offlineSince !== null,
        isStateStale: device.reportsLimitedUntil !== null,
        pending: device.pendingCommand !== null,
        pendingAction: device.pendingCommand?.action ?? null,
        stateVersion,
    };
}
