import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { buildAccessCode } from '../support/accessCodeRecords';
import { ApiRefusal } from '../support/fakeApi';
import { pickDate, press, typeInto } from '../support/interactions';
import { buildDevice, buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));

const CODE = '00421700';
const CODE_TEXT = '0042 1700';

async function openGenerator({ lockNames = ['Main gate', 'Key box'], ...siteFields } = {}) {
    const site = buildSite(siteFields);
    const locks = lockNames.map((name) => buildDevice(site, { name }));
    const app = await renderApp({
        path: `/sites/${site.id}`,
        sites: [site],
        devices: locks,
        handlers: { generateAccessCode: () => buildAccessCode(locks[0], { code: CODE }) },
    });
    await press('Generate code');
    return { ...app, locks };
}

async function submitGenerator({ backend }) {
    await press('Generate');
    await screen.findByText(CODE_TEXT);
    return backend.getRequests('generateAccessCode').at(-1).body;
}

async function pickPeriod(validFrom, validTo) {
    await press(/^From:/);
    await pickDate(validFrom);
    await press(/^Until:/);
    await pickDate(validTo);
}

test('check 7: an end before the start shows an error and disables Generate', async () => {
    await openGenerator();

    await pickPeriod('2040-01-12T08:00Z', '2040-01-11T17:00Z');

    expect(await screen.findByText('The end must be after the start.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Generate' })).toBeDisabled();
});

test('the request has the chosen lock, period and label', async () => {
    const app = await openGenerator();
    await press('Key box', 'radio');
    await pickPeriod('2040-01-12T08:00Z', '2040-01-12T17:00Z');
    await typeInto('Label (optional)', 'Cleaners');

    expect(await submitGenerator(app)).toEqual({
        lockId: app.locks[1].id,
        validFrom: '2040-01-12T08:00:00.000Z',
        validTo: '2040-01-12T17:00:00.000Z',
        label: 'Cleaners',
    });
});

test('among many locks, one is chosen from a list', async () => {
    const app = await openGenerator({ lockNames: ['A', 'B', 'C', 'D', 'Unit 5'] });

    await press('Lock: A');
    await press(/Unit 5/, 'radio');

    expect((await submitGenerator(app)).lockId).toBe(app.locks[4].id);
});

test("the picker works in the site's time zone", async () => {
    await openGenerator({ timeZone: 'Asia/Tokyo' });

    await press(/^From:/);

    expect(await screen.findByLabelText('From picker')).toHaveProp('timeZone', 'Asia/Tokyo');
});

test('a label of 61 characters gets an inline error', async () => {
    await openGenerator();
    await typeInto('Label (optional)', 'x'.repeat(61));

    await press('Generate');

    expect(await screen.findByText('Use 60 characters or fewer.')).toBeOnTheScreen();
});

test('after a full lock is refused, the form still works for another lock', async () => {
    const app = await openGenerator();
    const message = 'Main gate already has 50 active or upcoming codes. Revoke one first.';
    app.backend.handlers.generateAccessCode = ({ body }) => {
        if (body.lockId === app.locks[1].id) return buildAccessCode(app.locks[1], { code: CODE });
        throw new ApiRefusal(409, { errorCode: 'conflict', message, field: 'lockId' });
    };
    await typeInto('Label (optional)', 'Cleaners');
    await press('Generate');
    await screen.findByText(message);

    await press('Key box', 'radio');

    expect((await submitGenerator(app)).label).toBe('Cleaners');
});

test('Copy puts the digits on the clipboard with their leading zeros', async () => {
    await submitGenerator(await openGenerator());

    await press('Copy');

    expect(await screen.findByRole('button', { name: 'Copied' })).toBeOnTheScreen();
    expect(setStringAsync).toHaveBeenCalledWith(CODE);
});

test('the shared text names the site, the lock and the validity', async () => {
    const app = await openGenerator();
    await submitGenerator(app);

    await press('Share');

    expect(app.services.shareText).toHaveBeenCalledWith(
        'Your access code for Main gate at Yard A is 00421700.\n' +
            'Valid Thu 12 Jan 2040, 08:00 – 17:00 (London time).',
    );
});

test('closing an uncopied code asks first, and then removes it', async () => {
    await submitGenerator(await openGenerator());

    await press('Close sheet');
    await screen.findByText('Close without copying?');
    await press('Close');

    const countCodeTexts = () =>
        screen.queryAllByText(CODE_TEXT, { includeHiddenElements: true }).length;
    await waitFor(() => expect(countCodeTexts()).toBe(0));
    expect(await screen.findByRole('button', { name: 'Generate code' })).toBeOnTheScreen();
});

test('the code is in neither the store nor storage', async () => {
    const app = await openGenerator();
    await submitGenerator(app);

    expect(JSON.stringify(app.store.getState())).not.toContain(CODE);
    await app.quitApp();
    const storedEntries = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
    expect(JSON.stringify(storedEntries)).not.toContain(CODE);
});

test.each([
    ['admin', /Pair one first/],
    ['manager', /Ask an admin to pair one/],
])('on a site without locks, the %s is told what to do', async (level, expectedText) => {
    await openGenerator({ level, lockNames: [] });

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});
