import { applyReport } from '../devices/applyReport.js';
import { findSiteIdBySerial } from '../devices/queries.js';
import { changeSite } from '../sites/changeSite.js';

/** Applies one parsed message. A message from an unpaired serial or channel is ignored. */
export async function handleDeviceMessage(context, { serial, messageType, body }) {
    if (messageType !== 'report') return;
    const siteId = await findSiteIdBySerial(context.pool, serial);
    if (!siteId) return;

    await changeSite(context, siteId, async (transaction) => {
        const device = transaction.devices.find(
            (candidate) =>
                candidate.serial === serial && candidate.channel === (body.channel ?? null),
        );
        if (device) await applyReport(transaction, device, body);
    });
}
