import { applyCodeAttempt } from '../access-codes/applyCodeAttempt.js';
import { applyReport, isRepeatedReportError } from '../devices/applyReport.js';
import { isLock } from '../devices/deviceTypes.js';
import { queueHeartbeat } from '../devices/heartbeatBatch.js';
import { markOffline } from '../devices/markOffline.js';
import { countReport, MAX_REPORTS_PER_MINUTE, startReportLimit } from '../devices/reportLimit.js';
import { changeSiteOfSerial } from '../sites/changeSite.js';

function findDevice({ devices }, serial, channel = null) {
    return devices.find((device) => device.serial === serial && device.channel === channel);
}

async function handleReport(context, serial, report) {
    const reportCount = countReport(context, serial, report);
    // The first report past the limit records the problem; later ones cost no database work.
    if (reportCount > MAX_REPORTS_PER_MINUTE + 1) return;

    await changeSiteOfSerial(context, serial, async (transaction) => {
        const device = findDevice(transaction, serial, report.channel);
        if (reportCount > MAX_REPORTS_PER_MINUTE) startReportLimit(transaction, serial);
        else if (device) await applyReport(transaction, device, report);
    }).catch((error) => {
        if (!isRepeatedReportError(error)) throw error;
    });
}

async function handleAvailability(context, serial, availability) {
    // `online` changes nothing: it may be an old retained message, and a snapshot follows a new one.
    if (availability === 'online') return;
    await changeSiteOfSerial(context, serial, (transaction) => markOffline(transaction, serial));
}

async function handleCodeAttempt(context, serial, attempt) {
    await changeSiteOfSerial(context, serial, async (transaction) => {
        const device = findDevice(transaction, serial);
        if (device && isLock(device)) await applyCodeAttempt(transaction, device, attempt);
    });
}

const HANDLER_BY_MESSAGE_TYPE = {
    report: handleReport,
    heartbeat: queueHeartbeat,
    availability: handleAvailability,
    'code-attempt': handleCodeAttempt,
};

/** Applies one parsed message. A message from an unpaired serial or channel is ignored. */
export async function handleDeviceMessage(context, { serial, messageType, body }) {
    await HANDLER_BY_MESSAGE_TYPE[messageType](context, serial, body);
}
