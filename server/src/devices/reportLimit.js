import { memoize } from 'lodash-es';
import { addMilliseconds, MINUTE_MS, SECOND_MS } from '../time.js';
import { updateDevice } from './siteDevices.js';

export const MAX_REPORTS_PER_MINUTE = 120;
// Longer than a window, so that a device that exceeds every window has one problem and one alert.
export const REPORT_LIMIT_DURATION_MS = 75 * SECOND_MS;

/** Given a `context`, returns the current counting window of each serial, oldest first. */
const getWindows = memoize(() => new Map());

function deleteExpiredWindows(windows, now) {
    for (const [serial, window] of windows) {
        if (now - window.openedAt < MINUTE_MS) return;
        windows.delete(serial);
    }
}

/**
 * Counts `report` in memory, and returns the number of reports of `serial` dated within its minute.
 * Counting by `reportedAt` lets a backlog through after downtime.
 */
export function countReport(context, serial, report) {
    const windows = getWindows(context);
    const now = context.getNow();
    const reportedAt = new Date(report.reportedAt);
    deleteExpiredWindows(windows, now);

    let window = windows.get(serial);
    if (!window || Math.abs(reportedAt - window.firstReportedAt) >= MINUTE_MS) {
        window = { openedAt: now, firstReportedAt: reportedAt, reportCount: 0 };
        windows.delete(serial);
        windows.set(serial, window);
    }
    // The consumer passes the same object again when it retries after a database error.
    if (report !== window.lastReport) window.reportCount += 1;
    window.lastReport = report;
    return window.reportCount;
}

export function startReportLimit(transaction, serial) {
    const reportsLimitedUntil = addMilliseconds(transaction.now, REPORT_LIMIT_DURATION_MS);
    for (const device of transaction.devices) {
        if (device.serial === serial) updateDevice(transaction, device, { reportsLimitedUntil });
    }
}
