import { createLock, createRecorder, createScheduleEntry, RULE_FIELDS } from './recordFactories.js';

const ADMIN = ['admin'];
const ADMIN_AND_MANAGER = [...ADMIN, 'manager'];
const MEMBERS = [...ADMIN_AND_MANAGER, 'user'];
// `nonMember` is the admin of another site.
const SIGNED_IN = [...MEMBERS, 'nonMember'];
export const ALL_CALLERS = [...SIGNED_IN, 'signedOut'];

const RULE_DEVICE_IDS = { triggerDeviceId: createLock, targetDeviceId: createRecorder };
const UNSIGNED_TOKEN_REQUEST = { callers: ALL_CALLERS, query: () => ({ token: 'x' }), status: 401 };

/**
 * The expected access to each route, by `operationId`:
 * - `callers`: those who are not refused. They get a 2xx response, or else `status`.
 * - `body`, `query(site)`: the request's input.
 * - `bodyIds`: a record factory for each body field that holds an id.
 * - `prepare(server, site)`: what must exist before the request.
 */
export const OPERATIONS = {
    getHealth: { callers: ALL_CALLERS },
    getAuthProvider: { callers: ALL_CALLERS },
    createSession: { callers: ALL_CALLERS, body: {}, status: 400 },
    openApp: { callers: ALL_CALLERS, query: ({ id }) => ({ siteId: id }), status: 302 },
    getPlayerPage: UNSIGNED_TOKEN_REQUEST,
    getVideoStream: UNSIGNED_TOKEN_REQUEST,

    deleteSession: { callers: SIGNED_IN },
    getCurrentUser: { callers: SIGNED_IN },
    getNotificationPreferences: { callers: SIGNED_IN },
    updateNotificationPreferences: { callers: SIGNED_IN, body: { flood: false } },
    listAlerts: { callers: SIGNED_IN },
    acknowledgeAlert: { callers: MEMBERS },
    listEvents: { callers: MEMBERS, query: ({ id }) => ({ siteId: id }) },

    listSites: { callers: SIGNED_IN },
    createSite: {
        callers: [...ADMIN, 'nonMember'],
        body: { name: 'New', timeZone: 'Europe/London' },
    },
    getSite: { callers: MEMBERS },
    updateSite: { callers: ADMIN_AND_MANAGER, body: { invertColours: true } },
    deleteSite: { callers: ADMIN },
    createLiveViewToken: {
        callers: MEMBERS,
        prepare: (server, site) =>
            site.admin.patch(site.path, { rtspUrl: 'rtsp://127.0.0.1/stream' }),
    },

    listDevices: { callers: MEMBERS },
    getDevice: { callers: MEMBERS },
    pairDevice: { callers: ADMIN, body: { serial: 'PL-1042', type: 'padlock', name: 'Gate' } },
    updateDevice: { callers: ADMIN, body: { name: 'Gate' } },
    deleteDevice: { callers: ADMIN },
    sendDeviceCommand: { callers: ADMIN_AND_MANAGER, body: { action: 'open' } },
    sendCctvCommand: {
        callers: ADMIN_AND_MANAGER,
        body: { action: 'arm' },
        prepare: createRecorder,
    },
    // The site is not waiting to re-arm.
    extendRearm: { callers: ADMIN_AND_MANAGER, status: 409 },

    listScheduleEntries: { callers: MEMBERS },
    addScheduleEntries: {
        callers: ADMIN,
        body: { weekdays: [2], time: '07:00', action: 'disarm' },
    },
    updateScheduleEntry: { callers: ADMIN, body: { enabled: false } },
    deleteScheduleEntry: { callers: ADMIN },
    listScheduleOverrides: { callers: MEMBERS },
    saveScheduleOverride: {
        callers: ADMIN_AND_MANAGER,
        body: { originalAt: '2027-01-11T18:00:00Z', skipped: true },
        prepare: createScheduleEntry,
    },
    undoScheduleOverride: { callers: ADMIN_AND_MANAGER },

    listRules: { callers: ADMIN },
    addRule: { callers: ADMIN, body: RULE_FIELDS, bodyIds: RULE_DEVICE_IDS },
    updateRule: { callers: ADMIN, bodyIds: RULE_DEVICE_IDS },
    deleteRule: { callers: ADMIN },

    listAccessCodes: { callers: ADMIN_AND_MANAGER },
    generateAccessCode: {
        callers: ADMIN_AND_MANAGER,
        body: { validFrom: '2027-01-11T12:00:00Z', validTo: '2027-01-12T12:00:00Z' },
        bodyIds: { lockId: createLock },
    },
    revokeAccessCode: { callers: ADMIN_AND_MANAGER },

    listMembers: { callers: ADMIN_AND_MANAGER },
    updateMember: { callers: ADMIN_AND_MANAGER, bodyIds: { lockIds: createLock } },
    removeMember: { callers: ADMIN_AND_MANAGER },
    listInvitations: { callers: ADMIN_AND_MANAGER },
    createInvitation: {
        callers: ADMIN_AND_MANAGER,
        body: { email: 'new@example.com', level: 'user' },
        bodyIds: { lockIds: createLock },
    },
    resendInvitation: { callers: ADMIN_AND_MANAGER },
    cancelInvitation: { callers: ADMIN_AND_MANAGER },
};
