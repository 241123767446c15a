import { compact, min } from 'lodash-es';
import { rearmSite } from './rearmSite.js';
import { reconcileProblems } from './reconcileProblems.js';
import { requestSkippedStates } from './requestSkippedStates.js';
import { retryArming } from './retryArming.js';

/**
 * The last step of every site transaction: does what is due, and sets `site.nextCheckAt`.
 * It runs no query unless it raises an alert.
 */
export async function superviseSite(transaction) {
    const deadlines = [
        ...requestSkippedStates(transaction),
        ...(await rearmSite(transaction)),
        ...retryArming(transaction),
        ...(await reconcileProblems(transaction)),
    ];
    transaction.site.nextCheckAt = min(compact(deadlines)) ?? null;
}
