export function serializeAlert(alert, siteName = alert.siteName) {
    return {
        id: alert.id,
        siteId: alert.siteId,
        siteName,
        deviceId: alert.deviceId,
        type: alert.type,
        message: alert.message,
        createdAt: alert.createdAt,
        acknowledgedAt: alert.acknowledgedAt,
        acknowledgedByName: alert.acknowledgedByName,
    };
}
