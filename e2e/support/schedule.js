import { expect } from '@playwright/test';

/** Adds an arm entry from the Schedule screen. */
export async function addArmEntry(phone, { weekdayName, time }) {
    await phone.getButton('Add entry').click();
    await phone.page.getByRole('checkbox', { name: weekdayName }).click();
    await phone.pickTime('Time', time);
    await phone.getButton('Add to schedule').click();
}

export async function skipNextEvent(phone) {
    await phone.getButton('Amend').click();
    await phone.getButton('Skip this event').click();
    await phone.getButton('Skip').click();
    await expect(phone.getText('Amend next event')).toBeHidden();
}
