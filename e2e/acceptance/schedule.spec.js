import moment from 'moment-timezone';
import { expect, test } from '../support/fixtures';
import { addArmEntry, skipNextEvent } from '../support/schedule';

const TIME_ZONE = 'Europe/London';
// Leaves time to fill in the form before the entry's minute starts.
const FORM_DURATION_SECONDS = 25;
const OCCURRENCE_TIMEOUT_MS = 100_000;

const getLocalNow = () => moment.tz(TIME_ZONE);
const getNextEvent = ({ page }) => page.getByText(/^Next:/).filter({ visible: true });

async function scheduleArm(phone, { weekdayName, time }) {
    await phone.openMenuItem('Schedule');
    await addArmEntry(phone, { weekdayName, time });
    await expect(phone.getButton(`Edit ${weekdayName} ${time} arm`)).toBeVisible();
    await phone.getButton('Back').click();
}

test('check 5: an entry added to an empty schedule is the next event', async ({ phone }) => {
    await phone.signInToSite('admin', 'Harbour Storage');
    await expect(phone.getText('No scheduled events')).toBeVisible();

    await scheduleArm(phone, { weekdayName: 'Monday', time: '18:00' });

    await expect(getNextEvent(phone)).toHaveText(/^Next: Arm · Monday (\d+ \w+, )?18:00$/);
});

test('check 6: a skip shows the following occurrence and keeps the entry', async ({ phone }) => {
    const date = getLocalNow().add(2, 'days');
    const weekdayName = date.format('dddd');
    await phone.signInToSite('admin', 'Harbour Storage');
    await scheduleArm(phone, { weekdayName, time: '18:00' });

    await skipNextEvent(phone);

    const followingDate = date.add(1, 'week').format('dddd D MMM');
    await expect(getNextEvent(phone)).toHaveText(`Next: Arm · ${followingDate}, 18:00`);
    await phone.openMenuItem('Schedule');
    await expect(phone.getSwitch(`${weekdayName} 18:00 arm`)).toBeChecked();
});

test("a manager's skip and its undoing reach a keyholder's phone", async ({
    phone,
    secondPhone,
}) => {
    await phone.signInToSite('manager', 'Yard A');
    await secondPhone.signInToSite('keyholder', 'Yard A');
    const skipLine = secondPhone.page.getByText(/^Skipped:/);

    await skipNextEvent(phone);
    await expect(skipLine).toBeVisible();

    await phone.getRow(/^Undo skip/).click();
    await expect(skipLine).toBeHidden();
});

test('an entry for the next minute arms the recorder', async ({ phone, stack }) => {
    test.slow();
    const getRecorderState = () =>
        stack.simulator.getDevices().find(({ serial }) => serial === 'CCTV-1005').state;
    await phone.signInToSite('admin', 'Harbour Storage');
    await phone.getButton('Disarm').click();
    await expect.poll(getRecorderState).toBe('disarmed');
    const at = getLocalNow().add(FORM_DURATION_SECONDS, 'seconds').add(1, 'minute');

    await scheduleArm(phone, { weekdayName: at.format('dddd'), time: at.format('HH:mm') });

    await expect.poll(getRecorderState, { timeout: OCCURRENCE_TIMEOUT_MS }).toBe('armed');
    await expect(phone.getHeading('Armed')).toBeVisible();
});
