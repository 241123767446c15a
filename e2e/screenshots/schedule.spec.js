import { capture } from '../support/capture';
import { captureLoadingAndError } from '../support/captureLoadingAndError';
import { expect, test } from '../support/fixtures';
import { addArmEntry, pickTime, skipNextEvent } from '../support/scheduleSteps';

test('schedule', async ({ phone, page }) => {
    await phone.signIn('admin');
    await phone.openSite('North Compound');
    await phone.openMenuItem('Schedule');
    await page.getByRole('switch', { name: 'Tuesday 09:30 disarm' }).click();
    await expect(phone.getText('Disarm · Switched off')).toBeVisible();
    await capture(phone, 'schedule');

    await phone.getButton('Edit Monday 17:30 arm').click();
    await capture(phone, 'schedule-edit');

    await phone.getButton('Close sheet').click();
    await addArmEntry(phone, { weekdayName: 'Monday', time: '17:30' });
    await expect(phone.getText('Monday already has an entry at 17:30.')).toBeVisible();
    await capture(phone, 'schedule-add-duplicate');
});

test('schedule without entries', async ({ phone }) => {
    await phone.signIn('admin');
    await phone.openSite('Harbour Storage');
    await captureLoadingAndError(phone, { menuItem: 'Schedule', url: '**/schedule-entries' });

    await expect(phone.getButton('Add the first entry')).toBeVisible();
    await capture(phone, 'schedule-empty');
});

test('schedule for a keyholder', async ({ phone, page }) => {
    await phone.signIn('keyholder');
    await phone.openSite('Yard A');
    await phone.openMenuItem('Schedule');
    await expect(page.getByText('of 168 hours')).toBeVisible();
    await capture(phone, 'schedule-read-only');

    await page.context().setOffline(true);
    await expect(phone.getText('Offline – showing last known states').last()).toBeVisible();
    await capture(phone, 'schedule-offline');
});

test('amend', async ({ phone, page }) => {
    await phone.signIn('manager');
    await phone.openSite('Yard A');
    await phone.getButton('Amend').click();
    await phone.getButton('Pick').click();
    await pickTime(phone, 'New time', '2020-01-06T09:00');
    await capture(phone, 'amend-invalid');

    await page.getByRole('checkbox', { name: '30 minutes later' }).click();
    await capture(phone, 'amend');

    await phone.getButton('Skip this event').click();
    await capture(phone, 'amend-skip-dialog');

    await phone.getButton('Cancel').click();
    await phone.getButton('Save change').click();
    await expect(phone.getButton('Undo amendment')).toHaveCount(1);
    await capture(phone, 'control-amended');

    await skipNextEvent(phone);
    await capture(phone, 'control-skipped');

    await skipNextEvent(phone);
    await phone.getButton('Amend schedule').click();
    await capture(phone, 'amend-with-skips');

    await phone.getButton('Close sheet').click();
    await phone.getButton('Back').click();
    await phone.openTab('Events');
    await expect(phone.getText('Next event amended')).toBeVisible();
    await capture(phone, 'events-schedule');
});
