import { updateDevice } from './siteDevices.js';

/** For a rule's disarm, the visitor is the member who operated the rule's trigger device. */
function findVisitorUserId(devices, cause) {
    const triggerDevice = devices.find(({ name }) => name === cause.details.triggerDeviceName);
    return cause.actorUserId ?? triggerDevice?.stateCause?.actorUserId ?? null;
}

/** Updates what supervision knows about `recorder`. Call it before the new `state` is assigned. */
export function trackRecorderReport(transaction, recorder, { state, cause, isCommanded }) {
    if (state === 'armed') {
        updateDevice(transaction, recorder, { automaticArm: null, disarm: null });
    } else if (isCommanded || recorder.state === 'armed') {
        const visitorUserId = findVisitorUserId(transaction.devices, cause);
        // The server's time, because it is compared with the schedule.
        const disarm = { at: transaction.now, cause, visitorUserId };
        updateDevice(transaction, recorder, { disarm });
    }
}
