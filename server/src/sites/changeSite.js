import { runTransaction } from '../database/query.js';
import { findSiteDevices, saveDevices } from '../devices/queries.js';
import { serializeDevice } from '../devices/serializeDevice.js';
import { insertEvents } from '../events/queries.js';
import { emitToSite, publishMessages } from '../realtime/messages.js';
import { superviseSite } from '../supervision/superviseSite.js';
import { createSiteNotFoundError } from './errors.js';
import { lockSite, saveSite } from './queries.js';
import { serializeSiteState } from './serializeSite.js';
import { summarizeDevices } from './summarizeDevices.js';

/**
 * @typedef {object} SiteTransaction
 * @property context The server's dependencies.
 * @property client The database client that holds the site's row lock.
 * @property {Date} now
 * @property site The site row. Assigned fields are saved at commit.
 * @property devices The site's devices. Change one with `updateDevice`.
 * @property changedDevices Filled by `updateDevice`.
 * @property events Filled by `appendEvent`.
 * @property messages Filled by `emitToSite` and `emitToUser`.
 * @property deviceCommands `{ serial, payload }` items, published after the commit.
 */

export async function beginSiteTransaction(context, client, siteId) {
    // Pipelined: the devices are read after the lock is granted.
    const [site, devices] = await Promise.all([
        lockSite(client, siteId),
        findSiteDevices(client, siteId),
    ]);
    if (!site) throw createSiteNotFoundError();
    site.stateVersion += 1;
    return {
        context,
        client,
        now: context.getNow(),
        site,
        devices,
        changedDevices: new Set(),
        events: [],
        messages: [],
        deviceCommands: [],
    };
}

export async function saveSiteTransaction(transaction) {
    await superviseSite(transaction);
    const { client, site, devices, events } = transaction;
    const changedDevices = devices.filter((device) => transaction.changedDevices.has(device));
    site.deviceSummary = summarizeDevices(devices);

    for (const device of changedDevices) {
        emitToSite(transaction, 'device:state', serializeDevice(device, site.stateVersion));
    }
    emitToSite(transaction, 'site:cctv', serializeSiteState(site));

    await Promise.all([
        saveDevices(client, changedDevices),
        insertEvents(client, events),
        saveSite(client, site),
        publishMessages(client, transaction.messages),
    ]);
}

/**
 * Runs `applyChange(transaction)` under the site's row lock, which orders all changes to a site.
 * Everything that it changes is saved and announced in one commit, or not at all.
 */
export async function changeSite(context, siteId, applyChange) {
    let transaction;
    const result = await runTransaction(context.pool, async (client) => {
        transaction = await beginSiteTransaction(context, client, siteId);
        const changeResult = await applyChange(transaction);
        await saveSiteTransaction(transaction);
        return changeResult;
    });
    for (const { serial, payload } of transaction.deviceCommands) {
        context.devicePublisher.publishCommand(serial, payload);
    }
    return result;
}
