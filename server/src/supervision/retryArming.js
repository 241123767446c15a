import { COMMAND_TIMEOUT_MS, sendCommand } from '../commands/sendCommand.js';
import { updateDevice } from '../devices/siteDevices.js';
import { addMilliseconds } from '../time.js';
import { isScheduleOverdue } from './recorderStates.js';

const MAX_ATTEMPT_COUNT = 3;

const isUnconfirmed = ({ automaticArm, pendingCommand }) =>
    automaticArm !== null && !automaticArm.hasFailed && !pendingCommand;

/** Attempts are one timeout apart, so that a short broker outage does not use up all three. */
function getRetryAt(device) {
    if (!isUnconfirmed(device) || device.automaticArm.attemptCount >= MAX_ATTEMPT_COUNT) {
        return null;
    }
    return addMilliseconds(new Date(device.automaticArm.attemptedAt), COMMAND_TIMEOUT_MS);
}

function retryRecorder(transaction, recorder) {
    const { cause, requestedAt, attemptCount } = recorder.automaticArm;
    const retryAt = getRetryAt(recorder);
    if (retryAt && retryAt <= transaction.now) {
        sendCommand(transaction, recorder, { action: 'arm', cause });
        Object.assign(recorder.automaticArm, { requestedAt, attemptCount: attemptCount + 1 });
    }
    if (isUnconfirmed(recorder) && recorder.automaticArm.attemptCount >= MAX_ATTEMPT_COUNT) {
        updateDevice(transaction, recorder, {
            automaticArm: { ...recorder.automaticArm, hasFailed: true },
        });
    }
}

/** Repeats each unconfirmed arm of a schedule or a rule. Returns the deadlines that remain. */
export function retryArming(transaction) {
    if (isScheduleOverdue(transaction)) return [];
    const recorders = transaction.devices.filter(isUnconfirmed);
    for (const recorder of recorders) retryRecorder(transaction, recorder);
    return recorders.map(getRetryAt);
}
