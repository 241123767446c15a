import { camelCase, mapKeys, memoize, snakeCase, uniqueId, zipObject } from 'lodash-es';
import { DomainError } from '../errors.js';
import { rethrowDriverError } from './errors.js';

// A named statement is parsed once for each connection.
const getStatementName = memoize(() => uniqueId('statement_'));
const getFieldName = memoize(camelCase);
const getColumnName = memoize(snakeCase);

/**
 * Returns rows with camelCase keys.
 * @param database A pool or a client.
 * @param text Constant SQL. Every variable goes in `values`.
 */
export async function queryRows(database, text, values = []) {
    const { fields, rows } = await database
        .query({ name: getStatementName(text), text, values, rowMode: 'array' })
        .catch(rethrowDriverError);
    const fieldNames = fields.map(({ name }) => getFieldName(name));
    return rows.map((row) => zipObject(fieldNames, row));
}

/** Returns `records` as JSON with snake_case keys, for `jsonb_populate_recordset`. */
export function serializeRows(records) {
    return JSON.stringify(
        records.map((record) => mapKeys(record, (value, fieldName) => getColumnName(fieldName))),
    );
}

/** Returns the first row, or undefined. */
export async function queryRow(database, text, values) {
    const [row] = await queryRows(database, text, values);
    return row;
}

export async function runTransaction(pool, runQueries) {
    const client = await pool.connect().catch(rethrowDriverError);
    const runStatement = (text) => client.query(text).catch(rethrowDriverError);
    // After any failure but a refusal, the client's state is unknown and queries can still be
    // running on it. Closing its connection also rolls the transaction back.
    let shouldDestroyClient = true;
    try {
        // Pipelined: the first queries follow BEGIN without waiting for its response.
        const [, result] = await Promise.all([runStatement('BEGIN'), runQueries(client)]);
        await runStatement('COMMIT');
        shouldDestroyClient = false;
        return result;
    } catch (error) {
        if (error instanceof DomainError) {
            await runStatement('ROLLBACK');
            shouldDestroyClient = false;
        }
        throw error;
    } finally {
        client.release(shouldDestroyClient);
    }
}
