const LOCK = { states: ['open', 'closed'], actions: ['open', 'close'] };

export const DEVICE_TYPES = {
    cctv: { states: ['armed', 'disarmed'], actions: ['arm', 'disarm'] },
    padlock: LOCK,
    keybox: LOCK,
    ioController: { states: ['on', 'off'], actions: ['on', 'off'] },
    contactSensor: { states: ['open', 'closed'], actions: [] },
    floodSensor: { states: ['wet', 'dry'], actions: [] },
    otherSensor: { states: ['on', 'off'], actions: [] },
};

export const STATE_BY_ACTION = {
    arm: 'armed',
    disarm: 'disarmed',
    open: 'open',
    close: 'closed',
    on: 'on',
    off: 'off',
};

export const ACTIONS = Object.keys(STATE_BY_ACTION);
export const REPORTED_STATES = [
    ...new Set(Object.values(DEVICE_TYPES).flatMap((deviceType) => deviceType.states)),
];

export const isLock = ({ type }) => type === 'padlock' || type === 'keybox';
export const isEntrance = ({ type }) => type === 'padlock' || type === 'contactSensor';
export const isRecorder = ({ type }) => type === 'cctv';
export const isStateKnown = (device) => device.state !== 'unknown' && device.offlineSince === null;
