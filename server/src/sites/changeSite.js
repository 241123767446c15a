import { runTransaction } from '../database/query.js';
import { findSiteDevices, findSiteDevicesBySerial } from '../devices/queries.js';
import { serializeDevice } from '../devices/serializeDevice.js';
import { emitToSite } from '../realtime/messages.js';
import { superviseSite } from '../supervision/superviseSite.js';
import { createSiteNotFoundError } from './errors.js';
import { lockSite, lockSiteBySerial } from './queries.js';
import { serializeSiteState } from './serializeSite.js';
import { summarizeDevices } from './summarizeDevices.js';
import { writeSiteTransaction } from './writeSiteTransaction.js';

/**
 * @typedef {object} SiteTransaction
 * @property context The server's dependencies.
 * @property client The database client that holds the site's row lock.
 * @property {Date} now
 * @property site The site row. Assigned fields are saved at commit.
 * @property devices The site's devices. Change one with `updateDevice`.
 * @property changedDevices Filled by `updateDevice`.
 * @property changedCommands Filled by `sendCommand` and `settleCommand`.
 * @property processedReports Filled by `applyReport`.
 * @property firedRuleIds Filled by `fireRules`.
 * @property events Filled by `appendEvent`.
 * @property messages Filled by `emitToSite` and `emitToUser`.
 * @property deviceCommands `{ serial, payload }` items, published after the commit.
 */

function createSiteTransaction(context, client, { site, devices }) {
    site.stateVersion += 1;
    return {
        context,
        client,
        now: context.getNow(),
        site,
        devices,
        changedDevices: new Set(),
        changedCommands: new Set(),
        processedReports: [],
        firedRuleIds: [],
        events: [],
        messages: [],
        deviceCommands: [],
    };
}

export async function beginSiteTransaction(context, client, siteId) {
    // Pipelined: the devices are read after the lock is granted.
    const [site, devices] = await Promise.all([
        lockSite(client, siteId),
        findSiteDevices(client, siteId),
    ]);
    if (!site) throw createSiteNotFoundError();
    return createSiteTransaction(context, client, { site, devices });
}

/** Returns undefined if `serial` is not paired, or was unpaired while the lock was awaited. */
async function beginSerialTransaction(context, client, serial) {
    const [site, devices] = await Promise.all([
        lockSiteBySerial(client, serial),
        findSiteDevicesBySerial(client, serial),
    ]);
    const isPaired = site !== undefined && devices[0]?.siteId === site.id;
    return isPaired ? createSiteTransaction(context, client, { site, devices }) : undefined;
}

export async function saveSiteTransaction(transaction) {
    await superviseSite(transaction);
    const { site, devices } = transaction;
    const changedDevices = devices.filter((device) => transaction.changedDevices.has(device));
    site.deviceSummary = summarizeDevices(devices);

    for (const device of changedDevices) {
        emitToSite(transaction, 'device:state', serializeDevice(device, site.stateVersion));
    }
    emitToSite(transaction, 'site:cctv', serializeSiteState(site));

    await writeSiteTransaction(transaction, changedDevices);
}

async function runSiteTransaction(context, beginTransaction, applyChange) {
    let transaction;
    const result = await runTransaction(context.pool, async (client) => {
        transaction = await beginTransaction(client);
        if (!transaction) return undefined;
        const changeResult = await applyChange(transaction);
        await saveSiteTransaction(transaction);
        return changeResult;
    });
    for (const { serial, payload } of transaction?.deviceCommands ?? []) {
        context.devicePublisher.publishCommand(serial, payload);
    }
    return result;
}

/**
 * Runs `applyChange(transaction)` under the site's row lock, which orders all changes to a site.
 * Everything that it changes is saved and announced in one commit, or not at all.
 */
export function changeSite(context, siteId, applyChange) {
    const beginTransaction = (client) => beginSiteTransaction(context, client, siteId);
    return runSiteTransaction(context, beginTransaction, applyChange);
}

/** As `changeSite`, for the site with which `serial` is paired. Without one it does nothing. */
export function changeSiteOfSerial(context, serial, applyChange) {
    const beginTransaction = (client) => beginSerialTransaction(context, client, serial);
    return runSiteTransaction(context, beginTransaction, applyChange);
}
