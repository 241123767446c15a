import pg from 'pg';

// Connection exception, insufficient resources, operator intervention (which includes a statement
// timeout), a database that accepts no connections, and an idle transaction that was ended.
const OUTAGE_SQLSTATE_PATTERN = /^(08|53|57|55000|25P03)/;

/** Not a `DomainError`: the same work can succeed when it is retried. */
export class DatabaseUnavailableError extends Error {
    name = 'DatabaseUnavailableError';
}

function isOutage(error) {
    if (error instanceof pg.DatabaseError) return OUTAGE_SQLSTATE_PATTERN.test(error.code);
    // The driver has no class for lost connections and timeouts. These two mean an invalid value.
    return !(error instanceof TypeError || error instanceof RangeError);
}

/** Throws an error of the driver again, as a `DatabaseUnavailableError` if it shows an outage. */
export function rethrowDriverError(error) {
    if (!isOutage(error)) throw error;
    throw new DatabaseUnavailableError(`Database is unavailable: ${error.message || error.code}`, {
        cause: error,
    });
}
