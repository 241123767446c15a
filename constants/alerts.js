/** `isUrgent` marks the types that are shown in the alarm colour. */
export const ALERT_TYPES = {
    flood: {
        label: 'Flood',
        description: 'A sensor reads wet',
        icon: 'water-alert-outline',
        isUrgent: true,
    },
    entranceOpened: {
        label: 'Entrance opened',
        description: 'Important devices only',
        icon: 'gate-open',
        isUrgent: true,
    },
    entranceLeftOpen: {
        label: 'Left open',
        description: 'An entrance stays open',
        icon: 'gate-alert',
    },
    keypadBlocked: {
        label: 'Keypad blocked',
        description: 'Too many wrong codes',
        icon: 'dialpad',
        isUrgent: true,
    },
    lockFault: {
        label: 'Lock fault',
        description: 'A lock is forced or jammed',
        icon: 'lock-alert-outline',
        isUrgent: true,
    },
    armingFailed: {
        label: 'Arming failed',
        description: 'For admins and managers',
        icon: 'shield-alert-outline',
        isUrgent: true,
    },
    unexpectedDisarm: {
        label: 'Unexpected disarm',
        description: 'Not by a member, rule or schedule',
        icon: 'shield-off-outline',
        isUrgent: true,
    },
    leftDisarmed: {
        label: 'Left disarmed',
        description: 'When it should be armed',
        icon: 'shield-remove-outline',
    },
    rearmWarning: {
        label: 'About to re-arm',
        description: 'After you disarm a site',
        icon: 'shield-refresh-outline',
    },
    siteOffline: {
        label: 'Offline',
        description: 'Devices stop answering',
        icon: 'access-point-off',
    },
    lowBattery: {
        label: 'Low battery',
        description: 'A battery needs changing',
        icon: 'battery-alert-variant-outline',
    },
    clockDrift: {
        label: 'Wrong clock',
        description: 'A device has the wrong time',
        icon: 'clock-alert-outline',
    },
    reportLimit: {
        label: 'Too many reports',
        description: 'A device is misbehaving',
        icon: 'pulse',
    },
};

/** In Settings these have their own switch, and the other types are in `ALERT_CATEGORIES`. */
export const MAIN_ALERT_TYPES = ['flood', 'entranceOpened'];

export const ALERT_CATEGORIES = [
    {
        label: 'Gates and locks',
        icon: 'lock-outline',
        types: ['entranceLeftOpen', 'keypadBlocked', 'lockFault'],
    },
    {
        label: 'CCTV',
        icon: 'cctv',
        types: ['armingFailed', 'unexpectedDisarm', 'leftDisarmed', 'rearmWarning'],
    },
    {
        label: 'Device trouble',
        icon: 'battery-alert-variant-outline',
        types: ['siteOffline', 'lowBattery', 'clockDrift', 'reportLimit'],
    },
];
