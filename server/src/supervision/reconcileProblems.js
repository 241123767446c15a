import { minBy, sortBy } from 'lodash-es';
import { raiseAlert } from '../alerts/raiseAlert.js';
import { isRecorder } from '../devices/deviceTypes.js';
import { appendEvent } from '../events/appendEvent.js';
import { SENSOR_CAUSE } from '../events/causes.js';
import { addMilliseconds } from '../time.js';
import { CHECKS } from './checks.js';

// A finding is one device's match of one check: `{ since, raisedMessage, isAlerted }`.
// `site.findings` has them by kind and device id. `raisedMessage` is null in the grace period.

const getDeadline = (finding, delayMs = 0) => addMilliseconds(new Date(finding.since), delayMs);

function getRaiseAt(check, { finding }) {
    return finding.raisedMessage ? null : getDeadline(finding, check.gracePeriodMs);
}

function getAlertAt(check, { device, finding }, state) {
    const isAwaited =
        check.alertType && !finding.isAlerted && !check.isAlertDeferred?.(device, state);
    return isAwaited ? getDeadline(finding, check.alertDelayMs ?? check.gracePeriodMs) : null;
}

/** Returns `{ device, finding }` items, recorders first. */
function findMatches(check, state, storedFindings) {
    const devices = state.devices.filter((device) =>
        check.isMatch(device, state, device.id in storedFindings),
    );
    return sortBy(devices, (device) => !isRecorder(device)).map((device) => ({
        device,
        finding: storedFindings[device.id] ?? {
            since: state.now.toISOString(),
            raisedMessage: null,
            isAlerted: false,
        },
    }));
}

function appendProblemEvent(transaction, kind, { check, deviceId, finding }) {
    appendEvent(transaction, {
        kind,
        cause: SENSOR_CAUSE,
        device: transaction.devices.find(({ id }) => id === deviceId),
        details: { problemKind: check.kind, message: finding.raisedMessage },
    });
}

/** One alert covers all the devices that have the problem and were not in an earlier alert. */
async function raiseProblemAlert(transaction, check, { matches, state }) {
    const newMatches = matches.filter(({ finding }) => finding.raisedMessage && !finding.isAlerted);
    const devices = newMatches.map(({ device }) => device);
    newMatches.forEach(({ finding }) => Object.assign(finding, { isAlerted: true }));
    await raiseAlert(transaction, {
        type: check.alertType,
        kind: check.kind,
        message: (check.describeAlert ?? check.describe)(devices, state),
        device: devices.length === 1 ? devices[0] : undefined,
    });
}

function createProblem(check, matches, state) {
    const devices = matches.map(({ device }) => device);
    return {
        kind: check.kind,
        priority: CHECKS.indexOf(check),
        message: check.describe(devices, state),
        advice: check.advice,
        remedy: check.remedy ?? null,
        since: minBy(matches, 'finding.since').finding.since,
        deviceId: devices.length === 1 ? devices[0].id : null,
    };
}

async function reconcileCheck(transaction, check, state) {
    const { site, now } = transaction;
    const isDue = (instant) => instant !== null && instant <= now;
    const storedFindings = site.findings[check.kind] ?? {};
    const matches = findMatches(check, state, storedFindings);
    const findings = Object.fromEntries(matches.map(({ device, finding }) => [device.id, finding]));

    for (const [deviceId, finding] of Object.entries(storedFindings)) {
        if (finding.raisedMessage && !findings[deviceId]) {
            appendProblemEvent(transaction, 'problemCleared', { check, deviceId, finding });
        }
    }
    for (const { device, finding } of matches.filter((match) => isDue(getRaiseAt(check, match)))) {
        finding.raisedMessage = check.describe([device], state);
        appendProblemEvent(transaction, 'problemRaised', { check, deviceId: device.id, finding });
    }
    if (matches.some((match) => isDue(getAlertAt(check, match, state)))) {
        await raiseProblemAlert(transaction, check, { matches, state });
    }

    const raisedMatches = matches.filter(({ finding }) => finding.raisedMessage);
    if (raisedMatches.length > 0) site.problems.push(createProblem(check, raisedMatches, state));
    if (matches.length > 0) site.findings[check.kind] = findings;
    else delete site.findings[check.kind];

    return matches.flatMap((match) => [getRaiseAt(check, match), getAlertAt(check, match, state)]);
}

/** Rebuilds `site.problems`, with its events and alerts. Returns the deadlines that remain. */
export async function reconcileProblems(transaction) {
    const { site, devices, now } = transaction;
    const isArmed = devices.some((device) => device.state === 'armed');
    const state = { site, devices, now, isArmed };
    const isRelevant = ({ kind, isMatch }) =>
        kind in site.findings || devices.some((device) => isMatch(device, state, false));
    const deadlines = [];
    site.problems = [];
    for (const check of CHECKS.filter(isRelevant)) {
        deadlines.push(...(await reconcileCheck(transaction, check, state)));
    }
    return deadlines;
}
