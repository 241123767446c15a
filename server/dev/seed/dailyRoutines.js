/**
 * A typical day at each sample site. A change is `[localTime, deviceName, state, origin]`, where
 * `origin` is a login key, `schedule` or `sensor`. `lastVisitor` makes the most recent changes,
 * `lastVisitAgeMinutes` ago, which leave the devices in their states of `SAMPLE_SITES`.
 */
export const DAILY_ROUTINES = {
    'Yard A': {
        lastVisitor: 'manager',
        lastVisitAgeMinutes: 12,
        changes: [
            ['07:00', 'CCTV', 'disarmed', 'schedule'],
            ['07:08', 'Main gate', 'open', 'keyholder'],
            ['07:16', 'Main gate', 'closed', 'keyholder'],
            ['08:05', 'Floodlights', 'off', 'manager'],
            ['09:32', 'Key box', 'open', 'manager'],
            ['09:39', 'Key box', 'closed', 'manager'],
            ['12:41', 'Side gate', 'open', 'sensor'],
            ['12:48', 'Side gate', 'closed', 'sensor'],
            ['16:20', 'Floodlights', 'on', 'manager'],
            ['17:34', 'Main gate', 'open', 'keyholder'],
            ['17:43', 'Main gate', 'closed', 'keyholder'],
            ['18:00', 'CCTV', 'armed', 'schedule'],
        ],
    },
    'Riverside Depot': {
        lastVisitor: 'manager',
        lastVisitAgeMinutes: 4,
        changes: [
            ['07:00', 'CCTV', 'disarmed', 'schedule'],
            ['07:21', 'Lorry gate', 'open', 'manager'],
            ['07:52', 'Lorry gate', 'closed', 'manager'],
            ['10:14', 'Workshop door', 'open', 'sensor'],
            ['10:47', 'Workshop door', 'closed', 'sensor'],
            ['15:25', 'Lorry gate', 'open', 'manager'],
            ['15:50', 'Lorry gate', 'closed', 'manager'],
            ['18:00', 'CCTV', 'armed', 'schedule'],
        ],
    },
    'North Compound': {
        lastVisitor: 'manager',
        lastVisitAgeMinutes: 25,
        changes: [
            ['08:24', 'CCTV', 'disarmed', 'manager'],
            ['08:31', 'Compound gate', 'open', 'manager'],
            ['08:38', 'Plant keys', 'open', 'manager'],
            ['08:45', 'Tool store', 'open', 'sensor'],
            ['08:54', 'Tool store', 'closed', 'sensor'],
            ['09:01', 'Plant keys', 'closed', 'manager'],
            ['09:08', 'Compound gate', 'closed', 'manager'],
            ['09:15', 'CCTV', 'armed', 'manager'],
        ],
    },
    'Solar Farm East': {
        lastVisitor: 'admin',
        lastVisitAgeMinutes: 18,
        changes: [
            ['11:02', 'North CCTV', 'disarmed', 'admin'],
            ['11:02', 'South CCTV', 'disarmed', 'admin'],
            ['11:09', 'Field gate', 'open', 'admin'],
            ['11:22', 'Inverter cabin', 'open', 'sensor'],
            ['11:57', 'Inverter cabin', 'closed', 'sensor'],
            ['12:11', 'Field gate', 'closed', 'admin'],
            ['12:18', 'North CCTV', 'armed', 'admin'],
            ['12:18', 'South CCTV', 'armed', 'admin'],
        ],
    },
    'Harbour Storage': {
        lastVisitor: 'admin',
        lastVisitAgeMinutes: 9,
        changes: [
            ['14:06', 'CCTV', 'disarmed', 'admin'],
            ['14:13', 'Quay gate', 'open', 'admin'],
            ['14:44', 'Quay gate', 'closed', 'admin'],
            ['14:51', 'CCTV', 'armed', 'admin'],
        ],
    },
};
