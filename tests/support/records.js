import { randomUUID } from 'node:crypto';
import openApi from '../../server/openapi.json';

const PERMISSION_NAMES = Object.keys(
    openApi.components.schemas.Site.properties.permissions.properties,
);
const MANAGER_PERMISSION_NAMES = [
    'canArm',
    'canOperateAllLocks',
    'canSwitchOutputs',
    'canAmendSchedule',
    'canManageAccessCodes',
    'canEditSite',
    'canManageMembers',
];
const PERMISSION_NAMES_BY_LEVEL = {
    admin: PERMISSION_NAMES,
    manager: MANAGER_PERMISSION_NAMES,
    user: [],
};

const getNowText = () => new Date().toISOString();

export const SENSOR_CAUSE = { source: 'sensor', actorUserId: null, actorName: null, details: {} };

export const LOW_BATTERY_PROBLEM = {
    kind: 'lowBattery',
    priority: 10,
    message: 'Main gate has a low battery',
    remedy: null,
};

export function buildUser(fields) {
    return {
        id: randomUUID(),
        email: 'admin@example.com',
        displayName: 'Test Admin',
        createdAt: getNowText(),
        canCreateSites: true,
        ...fields,
    };
}

/** `permissions` adds to those of the `level`. */
export function buildSite({ level = 'admin', permissions, ...fields } = {}) {
    const grantedNames = PERMISSION_NAMES_BY_LEVEL[level];
    return {
        id: randomUUID(),
        name: 'Yard A',
        timeZone: 'Europe/London',
        invertColours: false,
        createdBy: randomUUID(),
        stateVersion: 1,
        hasLiveView: false,
        rtspUrl: null,
        hasRtspCredentials: false,
        cctvState: 'disarmed',
        cctvChangedAt: getNowText(),
        cctvCause: SENSOR_CAUSE,
        cctvCount: 1,
        armedCctvCount: 0,
        entranceCount: 0,
        openEntranceCount: 0,
        closedEntranceCount: 0,
        lastEventId: null,
        lastEventAt: null,
        nextEvent: null,
        skippedOverrides: [],
        scheduledCctvState: null,
        problems: [],
        rearmDelayMinutes: null,
        rearmAt: null,
        level,
        permissions: {
            ...Object.fromEntries(
                PERMISSION_NAMES.map((name) => [name, grantedNames.includes(name)]),
            ),
            lockIds: [],
            ...permissions,
        },
        ...fields,
    };
}

export function buildNextEvent(at, action) {
    return { at, action, originalAt: at, originalAction: action, overrideId: null };
}

export function buildProblem(fields) {
    return {
        kind: 'armingFailed',
        priority: 1,
        message: 'Did not arm at 18:00',
        advice: 'Three attempts failed. Try again, or have the recorder checked.',
        remedy: 'arm',
        since: getNowText(),
        deviceId: null,
        ...fields,
    };
}

export function buildDevice(site, fields) {
    return {
        id: randomUUID(),
        siteId: site.id,
        type: 'padlock',
        serial: 'PL-1001',
        channel: null,
        name: 'Main gate',
        isImportant: false,
        state: 'closed',
        stateChangedAt: getNowText(),
        faultType: null,
        battery: 82,
        signalStrength: 75,
        lastSeen: getNowText(),
        isOffline: false,
        isStateStale: false,
        pending: false,
        pendingAction: null,
        stateVersion: 1,
        ...fields,
    };
}

export function buildRecorder(site, fields) {
    return buildDevice(site, {
        type: 'cctv',
        serial: 'CCTV-1001',
        name: 'CCTV',
        state: site.cctvState,
        ...fields,
    });
}

let lastSequenceNumber = 0;

/** Without `fields`, the device reports its state. */
export function buildEvent(device, fields) {
    lastSequenceNumber += 1;
    return {
        id: randomUUID(),
        siteId: device.siteId,
        sequenceNumber: lastSequenceNumber,
        kind: 'stateChanged',
        at: getNowText(),
        deviceId: device.id,
        deviceName: device.name,
        deviceType: device.type,
        ...SENSOR_CAUSE,
        details: { state: device.state },
        ...fields,
    };
}
