/** Does at once what the schedule runner does when an arm is due on `siteName`. */
export async function runScheduledArm({ context }, siteName) {
    const { sendCommand } = await import('../../server/src/commands/sendCommand.js');
    const { SCHEDULE_CAUSE } = await import('../../server/src/events/causes.js');
    const { changeSite } = await import('../../server/src/sites/changeSite.js');
    const { rows } = await context.pool.query('SELECT id FROM sites WHERE name = $1', [siteName]);

    await changeSite(context, rows[0].id, async (transaction) => {
        transaction.site.scheduledCctvState = 'armed';
        transaction.site.scheduledCctvStateAt = transaction.now;
        const recorder = transaction.devices.find(({ type }) => type === 'cctv');
        await sendCommand(transaction, recorder, { action: 'arm', cause: SCHEDULE_CAUSE });
    });
}
