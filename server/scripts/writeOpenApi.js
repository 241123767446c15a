// Writes openapi.json from the route schemas. With --check, fails if the file is out of date.
import { readFile, writeFile } from 'node:fs/promises';
import { buildApp } from '../src/app.js';
import { createLogger } from '../src/createLogger.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

const app = await buildApp({ logger: createLogger({ level: 'silent' }) });
await app.ready();
const document = `${JSON.stringify(app.swagger(), null, 2)}\n`;
await app.close();

if (!process.argv.includes('--check')) {
    await writeFile(OUTPUT_URL, document);
} else if (document !== (await readFile(OUTPUT_URL, 'utf8'))) {
    console.error('server/openapi.json is out of date. Run "npm run generate:api".');
    process.exitCode = 1;
}
