/** `icons` has MaterialCommunityIcons names by state; `icon` stands for the type itself. */
export const DEVICE_TYPES = {
    cctv: {
        label: 'CCTV recorder',
        icon: 'cctv',
        icons: {
            armed: 'shield-check-outline',
            disarmed: 'shield-off-outline',
            arming: 'shield-sync-outline',
            disarming: 'shield-sync-outline',
            unknown: 'shield-alert-outline',
        },
    },
    padlock: {
        label: 'Smart padlock',
        icon: 'lock-outline',
        icons: { open: 'lock-open-variant-outline' },
    },
    keybox: { label: 'Key box', icon: 'key-outline', icons: {} },
    ioController: {
        label: 'Controller output',
        icon: 'power-plug-outline',
        icons: { off: 'power-plug-off-outline' },
    },
    contactSensor: { label: 'Contact sensor', icon: 'gate', icons: { open: 'gate-open' } },
    floodSensor: {
        label: 'Flood sensor',
        icon: 'water-outline',
        icons: { wet: 'water-alert-outline' },
    },
    otherSensor: { label: 'Other sensor', icon: 'motion-sensor', icons: {} },
};

export const STATE_LABELS = {
    armed: 'Armed',
    disarmed: 'Disarmed',
    arming: 'Arming…',
    disarming: 'Disarming…',
    open: 'Open',
    closed: 'Closed',
    on: 'On',
    off: 'Off',
    wet: 'Wet',
    dry: 'Dry',
    unknown: 'Unknown',
};

export const TRANSITIONAL_STATES = ['arming', 'disarming'];

export const ACTIONS = {
    arm: { label: 'Arm', pendingLabel: 'Arming…', state: 'armed' },
    disarm: { label: 'Disarm', pendingLabel: 'Disarming…', state: 'disarmed' },
    open: { label: 'Open', pendingLabel: 'Opening…', state: 'open' },
    close: { label: 'Close', pendingLabel: 'Closing…', state: 'closed' },
    on: { label: 'Turn on', pendingLabel: 'Turning on…', state: 'on' },
    off: { label: 'Turn off', pendingLabel: 'Turning off…', state: 'off' },
};

export const LOW_BATTERY_PERCENT = 20;
export const TIMEOUT_MESSAGE = 'Device did not respond';
