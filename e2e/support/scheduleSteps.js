import { expect } from './fixtures';

export async function pickTime({ page, getButton }, title, value) {
    await page.getByLabel(`${title} value`).fill(value);
    await getButton('Done').click();
    await expect(page.getByLabel(`${title} value`)).toBeHidden();
}

/** Adds an arm entry from the Schedule screen. */
export async function addArmEntry(phone, { weekdayName, time }) {
    const { page, getButton } = phone;
    await getButton('Add entry').click();
    await page.getByRole('checkbox', { name: weekdayName }).click();
    await page.getByRole('button', { name: /^Time:/ }).click();
    await pickTime(phone, 'Time', time);
    await getButton('Add to schedule').click();
}

export async function skipNextEvent({ page, getButton }) {
    await getButton('Amend').click();
    await getButton('Skip this event').click();
    await getButton('Skip').click();
    await expect(page.getByText('Amend next event')).toBeHidden();
}

/** Chooses the device and the trigger event or action of one half of the rule editor. */
export async function chooseRuleClause({ page }, deviceLabel, { deviceName, valueLabel }) {
    await page.getByRole('button', { name: deviceLabel }).click();
    const sheet = page.getByRole('dialog', { name: deviceLabel });
    await sheet.getByRole('radio', { name: deviceName }).click();
    await page.getByRole('radio', { name: valueLabel, exact: true }).click();
}
