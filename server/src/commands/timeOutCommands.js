import { changeSelectedSites } from '../sites/changeEachSite.js';
import { requestState } from './sendCommand.js';
import { settleCommand } from './settleCommand.js';

function timeOutSiteCommands(transaction) {
    for (const device of transaction.devices) {
        const command = device.pendingCommand;
        if (!command || new Date(command.deadlineAt) > transaction.now) continue;
        settleCommand(transaction, command, { status: 'timeout' });
        requestState(transaction, device);
    }
}

export function timeOutCommands(context) {
    const text =
        "SELECT DISTINCT site_id FROM commands WHERE status = 'sent' AND deadline_at <= $1";
    return changeSelectedSites(context, { text, values: [context.getNow()] }, timeOutSiteCommands);
}
