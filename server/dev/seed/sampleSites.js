export const TIME_ZONE = 'Europe/London';

/** Each device has its pairing input and the `state` that it is left in. */
export const SAMPLE_SITES = [
    {
        name: 'Yard A',
        ageDays: 21,
        members: [
            { loginKey: 'manager', level: 'manager' },
            { loginKey: 'keyholder', level: 'user', canArm: true, lockNames: ['Main gate'] },
        ],
        devices: [
            { serial: 'CCTV-1001', type: 'cctv', name: 'CCTV', state: 'disarmed' },
            { serial: 'PL-1001', type: 'padlock', name: 'Main gate', state: 'closed' },
            { serial: 'KB-1001', type: 'keybox', name: 'Key box', state: 'closed' },
            {
                serial: 'CS-1001',
                type: 'contactSensor',
                name: 'Side gate',
                state: 'closed',
                isImportant: true,
            },
            { serial: 'FS-1001', type: 'floodSensor', name: 'Pump room', state: 'dry' },
            {
                serial: 'IO-1001',
                channel: 1,
                type: 'ioController',
                name: 'Floodlights',
                state: 'on',
            },
            { serial: 'IO-1001', channel: 2, type: 'ioController', name: 'Siren', state: 'off' },
        ],
    },
    {
        name: 'Riverside Depot',
        ageDays: 18,
        members: [{ loginKey: 'manager', level: 'manager' }],
        devices: [
            { serial: 'CCTV-1002', type: 'cctv', name: 'CCTV', state: 'disarmed' },
            { serial: 'PL-1002', type: 'padlock', name: 'Lorry gate', state: 'open' },
            { serial: 'CS-1002', type: 'contactSensor', name: 'Workshop door', state: 'closed' },
            { serial: 'FS-1002', type: 'floodSensor', name: 'River wall', state: 'dry' },
        ],
    },
    {
        name: 'North Compound',
        ageDays: 14,
        members: [{ loginKey: 'manager', level: 'manager' }],
        devices: [
            { serial: 'CCTV-1003', type: 'cctv', name: 'CCTV', state: 'armed' },
            { serial: 'PL-1003', type: 'padlock', name: 'Compound gate', state: 'closed' },
            { serial: 'KB-1003', type: 'keybox', name: 'Plant keys', state: 'closed' },
            { serial: 'CS-1003', type: 'contactSensor', name: 'Tool store', state: 'closed' },
        ],
    },
    {
        name: 'Solar Farm East',
        ageDays: 9,
        members: [],
        devices: [
            { serial: 'CCTV-1004', type: 'cctv', name: 'North CCTV', state: 'armed' },
            { serial: 'CCTV-1004-B', type: 'cctv', name: 'South CCTV', state: 'armed' },
            { serial: 'PL-1004', type: 'padlock', name: 'Field gate', state: 'closed' },
            { serial: 'CS-1004', type: 'contactSensor', name: 'Inverter cabin', state: 'closed' },
        ],
    },
    {
        name: 'Harbour Storage',
        ageDays: 6,
        members: [],
        devices: [
            { serial: 'CCTV-1005', type: 'cctv', name: 'CCTV', state: 'armed' },
            { serial: 'PL-1005', type: 'padlock', name: 'Quay gate', state: 'closed' },
            { serial: 'FS-1005', type: 'floodSensor', name: 'Slipway store', state: 'dry' },
        ],
    },
];
