import { randomBytes } from 'node:crypto';
import { test as baseTest, expect } from '@playwright/test';
import { preparePhone } from './preparePhone';
import { dropImminentOccurrences } from './serverState';

export { expect };

export const test = baseTest.extend({
    /** The real server with its stand-ins and sample sites, new for each test. */
    async stack({ browserName }, use) {
        const { startDevStack } = await import('../../server/dev/startDevStack.js');
        const { dropDatabase } = await import('../../server/dev/database.js');
        const databaseName = `palisade_${browserName}_${randomBytes(6).toString('hex')}`;
        const stack = await startDevStack({ databaseName });
        await dropImminentOccurrences(stack);
        await use(stack);
        await stack.stop();
        await dropDatabase(databaseName);
    },

    /** The first phone, which is `page`. */
    async phone({ page, stack }, use) {
        const phone = await preparePhone(page, stack);
        await use(phone);
        await page.close();
        expect(phone.pageErrors).toEqual([]);
    },

    /** Another member's phone, with its own storage. */
    async secondPhone({ browser, stack }, use) {
        const page = await browser.newPage();
        await use(await preparePhone(page, stack));
        await page.close();
    },
});
