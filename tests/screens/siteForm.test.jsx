import { screen, waitFor } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { press, typeInto } from '../support/interactions';
import { buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const buildNewSite = ({ body: { name, timeZone } }) =>
    buildSite({ name, timeZone, cctvState: 'unknown', cctvCount: 0 });

function openAddSite(createSite = buildNewSite) {
    return renderApp({ path: '/sites/new', handlers: { createSite } });
}

async function openEditSite(siteFields) {
    const site = buildSite(siteFields);
    const app = await renderApp({
        path: `/sites/${site.id}/edit`,
        sites: [site],
        handlers: { deleteSite: () => undefined },
    });
    return { ...app, site };
}

const findSiteRow = (name) => screen.findByRole('button', { name: new RegExp(name) });

describe('adding a site', () => {
    test('check 1: the new site is listed with an unknown CCTV state', async () => {
        await openAddSite();

        await typeInto('Name', 'Yard A');
        await press('Save');

        expect(await findSiteRow('Yard A')).toHaveTextContent(/Unknown/);
    });

    test.each([
        ['only spaces', '   ', 'Enter a name.'],
        ['61 characters', 'x'.repeat(61), 'Use 60 characters or fewer.'],
    ])('a name of %s gets an inline error', async (description, name, expectedMessage) => {
        await openAddSite();

        await typeInto('Name', name);
        await press('Save');

        expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    });

    test("the time zone starts as the phone's", async () => {
        await openAddSite();

        expect(await screen.findByRole('button', { name: /Time zone: London/ })).toBeOnTheScreen();
    });

    test('a time zone is found whatever the case, spaces and accents of the search', async () => {
        const { backend } = await openAddSite();
        await typeInto('Name', 'Yard A');

        await press(/Time zone/);
        await typeInto('Search for a city', '  SÃO  paulo ');
        await press(/Sao Paulo/, 'radio');
        await press('Save');

        await findSiteRow('Yard A');
        expect(backend.getRequests('createSite')[0].body.timeZone).toBe('America/Sao_Paulo');
    });

    test('a server error shows as a toast and keeps what was typed', async () => {
        await openAddSite(
            createRefusalHandler(403, { errorCode: 'forbidden', message: 'Only an admin can.' }),
        );

        await typeInto('Name', 'Yard A');
        await press('Save');

        expect(await screen.findByRole('status')).toHaveTextContent(/Only an admin can\./);
        expect(screen.getByLabelText('Name')).toHaveDisplayValue('Yard A');
    });

    test('going back asks before it discards typed text', async () => {
        await openAddSite();
        await typeInto('Name', 'Yard A');

        await press('Back');
        await press('Keep editing');

        expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Yard A');
    });

    test('discarding leaves the form', async () => {
        await openAddSite();
        await typeInto('Name', 'Yard A');

        await press('Back');
        await press('Discard');

        expect(await screen.findByText('No sites yet – add one')).toBeOnTheScreen();
    });
});

describe('editing a site', () => {
    test('a saved name shows on Control as it was typed', async () => {
        await openEditSite();

        await typeInto('Name', '<b>Łódź & Co</b>');
        await press('Save');

        expect(await screen.findByRole('heading', { name: '<b>Łódź & Co</b>' })).toBeOnTheScreen();
    });

    test('deleting waits for a confirmation', async () => {
        const { backend } = await openEditSite();

        await press('Delete site');

        await screen.findByText('Delete Yard A?');
        expect(backend.getRequests('deleteSite')).toEqual([]);
    });

    test('a deleted site leaves the list', async () => {
        await openEditSite();

        await press('Delete site');
        await press('Delete');

        expect(await screen.findByText('No sites yet – add one')).toBeOnTheScreen();
    });

    test('a manager has no Delete button', async () => {
        await openEditSite({ level: 'manager' });

        await screen.findByRole('button', { name: 'Save' });

        expect(screen.queryByRole('button', { name: 'Delete site' })).toBeNull();
    });

    test('a site that someone else deletes closes with an explanation', async () => {
        const { backend, site } = await openEditSite();

        backend.sites.pop();
        backend.realtime.emit('site:removed', { siteId: site.id, userId: site.createdBy });

        expect(await screen.findByRole('status')).toHaveTextContent(/Yard A was deleted/);
        await waitFor(() => expect(screen.getByText('Your sites')).toBeOnTheScreen());
    });
});
