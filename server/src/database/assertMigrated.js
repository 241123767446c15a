import { readdir } from 'node:fs/promises';
import { parse } from 'node:path';
import { difference } from 'lodash-es';
import { MIGRATIONS_DIRECTORY } from './migrateDatabase.js';
import { queryRow, queryRows } from './query.js';

async function findAppliedNames(pool) {
    const { tableName } = await queryRow(pool, "SELECT to_regclass('migrations') AS table_name");
    const rows = tableName ? await queryRows(pool, 'SELECT name FROM migrations') : [];
    return rows.map(({ name }) => name);
}

export async function assertMigrated(pool) {
    const names = (await readdir(MIGRATIONS_DIRECTORY)).map((fileName) => parse(fileName).name);
    const [pendingName] = difference(names.sort(), await findAppliedNames(pool));
    if (pendingName) {
        throw new Error(`Database lacks migration ${pendingName}; run "npm run migrate"`);
    }
}
