export function serializeCommand(command, device) {
    return {
        id: command.id,
        siteId: command.siteId,
        deviceId: command.deviceId,
        deviceName: device.name,
        action: command.action,
        source: command.cause.source,
        requestedBy: command.cause.actorUserId,
        status: command.status,
        errorMessage: command.errorMessage,
        createdAt: new Date(command.createdAt),
    };
}
