import { readdirSync } from 'node:fs';
import path from 'node:path';

const APP_DIRECTORY = path.join(__dirname, '../../app');

// Loaded up front, so that transpiling them does not count against a test's timeouts.
const routeModules = Object.fromEntries(
    readdirSync(APP_DIRECTORY, { recursive: true })
        .filter((fileName) => fileName.endsWith('.jsx'))
        .map((fileName) => [`./${fileName}`, require(path.join(APP_DIRECTORY, fileName))]),
);

/** What Metro's `require.context` gives the router. `expo-router/testing-library` would mock Reanimated. */
export const routeContext = Object.assign((key) => routeModules[key], {
    keys: () => Object.keys(routeModules),
});
