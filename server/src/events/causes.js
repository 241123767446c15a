// A cause says who or what started a change. Commands store it, and events copy it.

export function createCause(source, details = {}) {
    return { source, actorUserId: null, actorName: null, details };
}

export const SENSOR_CAUSE = createCause('sensor');
export const SCHEDULE_CAUSE = createCause('schedule');

export function createManualCause(user) {
    return { ...createCause('manual'), actorUserId: user.id, actorName: user.displayName };
}

/** `triggerUserId` is the member who operated the trigger device. Events do not copy it. */
export function createRuleCause({ name, state, stateCause }) {
    return {
        ...createCause('rule', { triggerDeviceName: name, triggerState: state }),
        triggerUserId: stateCause?.actorUserId,
    };
}
