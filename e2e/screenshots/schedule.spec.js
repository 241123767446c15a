import { captureScreen, captureLoadingAndError } from '../support/capture';
import { expect, test } from '../support/fixtures';
import { addArmEntry, skipNextEvent } from '../support/schedule';

test('schedule', async ({ phone }) => {
    await phone.signInToSite('admin', 'North Compound');
    await phone.openMenuItem('Schedule');
    await phone.getSwitch('Tuesday 09:30 disarm').click();
    await expect(phone.getText('Disarm · Switched off')).toBeVisible();
    await captureScreen(phone, 'schedule');

    await phone.getButton('Edit Monday 17:30 arm').click();
    await captureScreen(phone, 'schedule-edit');

    await phone.getButton('Close sheet').click();
    await addArmEntry(phone, { weekdayName: 'Monday', time: '17:30' });
    await expect(phone.getText('Monday already has an entry at 17:30.')).toBeVisible();
    await captureScreen(phone, 'schedule-add-duplicate');
});

test('schedule without entries', async ({ phone }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await captureLoadingAndError(phone, {
        name: 'schedule',
        url: '**/schedule-entries',
        openScreen: () => phone.openMenuItem('Schedule'),
    });

    await expect(phone.getButton('Add the first entry')).toBeVisible();
    await captureScreen(phone, 'schedule-empty');
});

test('schedule for a keyholder', async ({ phone, page }) => {
    await phone.signInToSite('keyholder', 'Yard A');
    await phone.openMenuItem('Schedule');
    await expect(page.getByText('of 168 hours')).toBeVisible();
    await captureScreen(phone, 'schedule-read-only');

    await phone.goOffline();
    await captureScreen(phone, 'schedule-offline');
});

test('amend', async ({ phone, page }) => {
    await phone.signInToSite('manager', 'Yard A');
    await phone.getButton('Amend').click();
    await phone.pickTime('New time', '2020-01-06T09:00', phone.getButton('Pick'));
    await captureScreen(phone, 'amend-invalid');

    await page.getByRole('checkbox', { name: '30 minutes later' }).click();
    await captureScreen(phone, 'amend');

    await phone.getButton('Skip this event').click();
    await captureScreen(phone, 'amend-skip-dialog');

    await phone.getButton('Cancel').click();
    await phone.getButton('Save change').click();
    await expect(phone.getButton('Undo amendment')).toHaveCount(1);
    await captureScreen(phone, 'control-amended');

    await skipNextEvent(phone);
    await captureScreen(phone, 'control-skipped');

    await skipNextEvent(phone);
    await phone.getButton('Amend schedule').click();
    await captureScreen(phone, 'amend-with-skips');

    await phone.getButton('Close sheet').click();
    await phone.getButton('Back').click();
    await phone.openTab('Events');
    await expect(phone.getText('Next event amended')).toBeVisible();
    await captureScreen(phone, 'events-schedule');
});
