const { defineConfig } = require('@playwright/test');
const which = require('which');

const PREVIEW_URL = 'http://localhost:8081';

module.exports = defineConfig({
    timeout: 90_000,
    expect: { timeout: 15_000 },
    workers: 2,
    fullyParallel: true,
    forbidOnly: Boolean(process.env.CI),
    reporter: 'list',
    // Node runs the server's ES modules as they are.
    build: { external: ['**/server/**'] },
    globalSetup: './e2e/support/buildBundle.js',
    use: {
        baseURL: PREVIEW_URL,
        viewport: { width: 390, height: 844 },
        locale: 'en-GB',
        timezoneId: 'Europe/London',
        actionTimeout: 20_000,
        screenshot: 'only-on-failure',
        launchOptions: { executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium') },
    },
    projects: [
        { name: 'acceptance', testDir: 'e2e/acceptance' },
        { name: 'screenshots', testDir: 'e2e/screenshots', use: { deviceScaleFactor: 2 } },
        { name: 'benchmark', testDir: 'e2e/benchmark', timeout: 300_000 },
    ],
    webServer: {
        command: 'npx expo start dev --dev-client --localhost',
        url: `${PREVIEW_URL}/status`,
        reuseExistingServer: true,
        timeout: 180_000,
    },
});
