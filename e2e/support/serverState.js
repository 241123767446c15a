// Arranges state on the server directly. Its ES modules are imported when first used.

// Longer than any test.
const IMMINENT_WINDOW_MS = 10 * 60_000;

async function changeSites(context, { condition, values }, applyChange) {
    const { changeSite } = await import('../../server/src/sites/changeSite.js');
    const { rows } = await context.pool.query(`SELECT id FROM sites WHERE ${condition}`, values);
    for (const { id } of rows) await changeSite(context, id, applyChange);
}

/** Drops the sample occurrences that would run during a test, so that the hour does not matter. */
export async function dropImminentOccurrences({ context }) {
    const { advanceSchedule } = await import('../../server/src/schedules/advanceSchedule.js');
    const processedUntil = new Date(Date.now() + IMMINENT_WINDOW_MS);
    const selection = { condition: 'next_event_at <= $1', values: [processedUntil] };

    await changeSites(context, selection, async (transaction) => {
        transaction.site.scheduleProcessedUntil = processedUntil;
        await advanceSchedule(transaction);
    });
}

/** Does at once what the schedule runner does when an arm is due on `siteName`. */
export async function runScheduledArm({ context }, siteName) {
    const { sendCommand } = await import('../../server/src/commands/sendCommand.js');
    const { SCHEDULE_CAUSE } = await import('../../server/src/events/causes.js');

    await changeSites(
        context,
        { condition: 'name = $1', values: [siteName] },
        async (transaction) => {
            transaction.site.scheduledCctvState = 'armed';
            transaction.site.scheduledCctvStateAt = transaction.now;
            const recorder = transaction.devices.find(({ type }) => type === 'cctv');
            await sendCommand(transaction, recorder, { action: 'arm', cause: SCHEDULE_CAUSE });
        },
    );
}
