import { raiseSensorAlert } from '../alerts/raiseSensorAlert.js';
import { claimAnsweredCommand, settleCommand } from '../commands/settleCommand.js';
import { appendEvent } from '../events/appendEvent.js';
import { SENSOR_CAUSE } from '../events/causes.js';
import { fireRules } from '../rules/fireRules.js';
import { getEarlierInstant, SECOND_MS } from '../time.js';
import { DEVICE_TYPES, isRecorder, STATE_BY_ACTION } from './deviceTypes.js';
import { clearReportLimit } from './reportLimit.js';
import { updateDevice } from './siteDevices.js';
import { trackRecorderReport } from './trackRecorderReport.js';

const MAX_RULE_TRIGGER_AGE_MS = 30 * SECOND_MS;

/** A repeated `reportId` fails its transaction, so it changes nothing and publishes no command. */
export const isRepeatedReportError = (error) => error.constraint === 'processed_reports_pkey';

/** Settles the command that `report` answers, and returns it if the device carried it out. */
async function settleReportedCommand(transaction, device, report) {
    const command =
        report.commandId && (await claimAnsweredCommand(transaction, device, report.commandId));
    if (!command) return undefined;

    const isExecuted = !report.errorMessage && report.state === STATE_BY_ACTION[command.action];
    if (command.status === 'sent') {
        const errorMessage = report.errorMessage || `The device is still ${report.state}.`;
        const outcome = isExecuted ? { status: 'confirmed' } : { status: 'failed', errorMessage };
        settleCommand(transaction, command, outcome);
    }
    return isExecuted ? command : undefined;
}

function canTriggerRules(transaction, { report, cause }) {
    // A report from a fast clock has an unknown age.
    const isRecent =
        Math.abs(transaction.now - new Date(report.reportedAt)) <= MAX_RULE_TRIGGER_AGE_MS;
    return isRecent && !report.isSnapshot && !report.faultType && cause.source !== 'rule';
}

export async function applyReport(transaction, device, report) {
    const { context, now } = transaction;
    if (!DEVICE_TYPES[device.type].states.includes(report.state)) {
        context.logger.warn(
            { serial: device.serial },
            `Ignored state "${report.state}" of a ${device.type}`,
        );
        return;
    }
    transaction.processedReports.push({
        deviceId: device.id,
        reportId: report.reportId,
        processedAt: now,
    });

    const command = await settleReportedCommand(transaction, device, report);
    const cause = command?.cause ?? SENSOR_CAUSE;
    const at = getEarlierInstant(new Date(report.reportedAt), now);
    const hasStateChanged = report.state !== device.state;

    updateDevice(transaction, device, {
        lastSeen: now,
        offlineSince: null,
        faultType: report.faultType ?? null,
        battery: report.battery ?? device.battery,
        signalStrength: report.signalStrength ?? device.signalStrength,
    });
    if (device.isStateRequested) clearReportLimit(transaction, device);
    if (isRecorder(device)) {
        const isCommanded = Boolean(command);
        trackRecorderReport(transaction, device, { state: report.state, cause, isCommanded });
    }
    if (hasStateChanged || command) {
        const details = { state: report.state, faultType: report.faultType };
        appendEvent(transaction, { kind: 'stateChanged', device, cause, at, details });
    }
    if (!hasStateChanged) return;

    updateDevice(transaction, device, {
        state: report.state,
        stateChangedAt: at,
        stateCause: cause,
    });
    await raiseSensorAlert(transaction, device);
    if (canTriggerRules(transaction, { report, cause })) fireRules(transaction, device);
}
