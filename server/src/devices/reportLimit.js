import { memoize } from 'lodash-es';
import { addMilliseconds, DAY_MS, MINUTE_MS, SECOND_MS } from '../time.js';
import { updateDevice } from './siteDevices.js';

export const MAX_REPORTS_PER_MINUTE = 120;
// Longer than a window, so that a device that exceeds every window has one problem and one alert.
export const REPORT_LIMIT_DURATION_MS = 75 * SECOND_MS;
// As long as the broker keeps reports for the consumer.
const MAX_BACKLOG_AGE_MS = 14 * DAY_MS;

/** Given a `context`, returns the latest counting window of each serial on its server instance. */
const getWindows = memoize(() => new Map());

/**
 * A window ends after a minute of the server's time, or of the report times. The latter lets a
 * backlog through after downtime. Report times count only forwards and up to the present, so a
 * clock that jumps about opens no further windows.
 */
function resolveWindow(window, { reportedAtMs, nowMs }) {
    const earliestMs = window?.startMs ?? nowMs - MAX_BACKLOG_AGE_MS;
    const startMs = Math.min(Math.max(reportedAtMs, earliestMs), nowMs);
    const isOpen =
        window &&
        startMs - window.startMs < MINUTE_MS &&
        Math.abs(nowMs - window.openedAtMs) < MINUTE_MS;
    return isOpen ? window : { startMs, openedAtMs: nowMs, reportCount: 0 };
}

/** Counts `report` in memory, and returns the number of reports of `serial` in its window. */
export function countReport(context, serial, report) {
    const windows = getWindows(context);
    const window = resolveWindow(windows.get(serial), {
        reportedAtMs: Date.parse(report.reportedAt),
        nowMs: context.getNow().getTime(),
    });
    windows.set(serial, window);
    // The consumer passes the same object again when it retries after a database error.
    if (report !== window.lastReport) window.reportCount += 1;
    window.lastReport = report;
    return window.reportCount;
}

export function startReportLimit(transaction, serial) {
    const reportsLimitedUntil = addMilliseconds(transaction.now, REPORT_LIMIT_DURATION_MS);
    for (const device of transaction.devices) {
        if (device.serial !== serial) continue;
        updateDevice(transaction, device, { reportsLimitedUntil, isStateRequested: false });
    }
}

export function clearReportLimit(transaction, device) {
    updateDevice(transaction, device, { reportsLimitedUntil: null, isStateRequested: false });
}
