import { camelCase, mapKeys, memoize, uniqueId } from 'lodash-es';

// A named statement is parsed once for each connection.
const getStatementName = memoize(() => uniqueId('statement_'));
const getFieldName = memoize(camelCase);

/**
 * Returns rows with camelCase keys.
 * @param database A pool or a client.
 * @param text Constant SQL. Every variable goes in `values`.
 */
export async function queryRows(database, text, values = []) {
    const { rows } = await database.query({ name: getStatementName(text), text, values });
    return rows.map((row) => mapKeys(row, (value, columnName) => getFieldName(columnName)));
}

/** Returns the first row, or undefined. */
export async function queryRow(database, text, values) {
    const [row] = await queryRows(database, text, values);
    return row;
}

export async function runTransaction(pool, runQueries) {
    const client = await pool.connect();
    try {
        await client.query('BEGIN');
        const result = await runQueries(client);
        await client.query('COMMIT');
        return result;
    } catch (error) {
        await client.query('ROLLBACK');
        throw error;
    } finally {
        client.release();
    }
}
