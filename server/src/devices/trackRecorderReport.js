import { updateDevice } from './siteDevices.js';

function trackDisarm(transaction, recorder, cause) {
    const previousUserId = recorder.disarm?.visitorUserId ?? null;
    // A code or a sensor names no member, so the previous visitor is still the one to warn.
    const visitorUserId = cause.actorUserId ?? cause.triggerUserId ?? previousUserId;
    // A new visitor has not had the warning of a running re-arm timer.
    if (visitorUserId !== previousUserId) transaction.site.isRearmWarningSent = false;
    // The server's time, because it is compared with the schedule.
    updateDevice(transaction, recorder, { disarm: { at: transaction.now, cause, visitorUserId } });
}

/** Updates what supervision knows about `recorder`. Call it before the new `state` is assigned. */
export function trackRecorderReport(transaction, recorder, { state, cause, isCommanded }) {
    if (state === 'armed') {
        updateDevice(transaction, recorder, { automaticArm: null, disarm: null });
    } else if (isCommanded || recorder.state === 'armed') {
        trackDisarm(transaction, recorder, cause);
    }
}
