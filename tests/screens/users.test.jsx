import { screen, waitFor, within } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { press } from '../support/interactions';
import { openUsers } from '../support/openUsers';
import { buildEvent } from '../support/records';

async function expectLevelOptions(labels) {
    const group = await screen.findByLabelText('Level');
    expect(
        within(group)
            .getAllByText(/./)
            .map(({ props }) => props.children),
    ).toEqual(labels);
}

test.each([
    ['a member', /Tom Okafor/],
    ['an invitation', 'Invite someone'],
])('check 8: a manager is offered no admin level for %s', async (description, buttonName) => {
    await openUsers({ level: 'manager' });

    await press(buttonName);

    await expectLevelOptions(['User', 'Manager']);
});

test("check 8: a refused change shows the server's message and keeps the choice", async () => {
    const updateMember = createRefusalHandler(403, {
        errorCode: 'forbidden',
        message: 'Not allowed.',
    });
    await openUsers({ level: 'manager', handlers: { updateMember } });
    await press(/Tom Okafor/);
    await press('Manager', 'radio');

    await press('Save');

    expect(await screen.findByRole('status')).toHaveTextContent(/Not allowed\./);
    expect(screen.getByRole('radio', { name: 'Manager' })).toBeChecked();
});

test('an admin is offered every level', async () => {
    await openUsers();

    await press(/Tom Okafor/);

    await expectLevelOptions(['User', 'Manager', 'Admin']);
});

test('a manager sees an admin but cannot open them', async () => {
    await openUsers({ level: 'manager', tomFields: { level: 'admin' } });

    await screen.findByText('Tom Okafor');

    expect(screen.queryByRole('button', { name: /Tom Okafor/ })).toBeNull();
});

test('a keyholder cannot see the users', async () => {
    await openUsers({ level: 'user' });

    expect(await screen.findByText('Not available at your level')).toBeOnTheScreen();
});

test("saving a keyholder's locks and arming updates the list", async () => {
    const { tom, gate } = await openUsers();
    await press(/Tom Okafor/);
    await press('Open Main gate', 'switch');
    await press('Arm and disarm', 'switch');

    await press('Save');

    expect(await screen.findByText('User · 1 lock · can arm')).toBeOnTheScreen();
    expect(tom.lockIds).toEqual([gate.id]);
});

test("another manager's change reaches an open sheet and keeps the unsaved edit", async () => {
    const { backend, tom, gate } = await openUsers();
    await press(/Tom Okafor/);
    await press('Open Main gate', 'switch');

    tom.canArm = true;
    const details = { memberName: 'Tom Okafor', level: 'user', canArm: true, lockCount: 0 };
    backend.realtime.emitEvent(buildEvent(gate, { kind: 'memberChanged', details }));
    await screen.findByRole('switch', { name: 'Arm and disarm', checked: true });
    await press('Save');

    await waitFor(() => expect(tom).toMatchObject({ canArm: true, lockIds: [gate.id] }));
});

test('the removal confirmation counts the codes that it revokes', async () => {
    await openUsers({ tomFields: { level: 'manager', activeCodeCount: 3 } });
    await press(/Tom Okafor/);

    await press('Remove from Yard A');

    expect(
        await screen.findByText(/This revokes 3 access codes that they created\./),
    ).toBeOnTheScreen();
});

test('a demotion warns about the codes that it revokes', async () => {
    await openUsers({ tomFields: { level: 'manager', activeCodeCount: 1 } });
    await press(/Tom Okafor/);

    await press('User', 'radio');

    expect(
        await screen.findByText('This revokes 1 access code that they created.'),
    ).toBeOnTheScreen();
});

test('a removed member leaves the list', async () => {
    await openUsers();
    await press(/Tom Okafor/);
    await press('Remove from Yard A');

    await press('Remove');

    expect(await screen.findByText('1 member')).toBeOnTheScreen();
});

test('the only admin is told why they cannot leave', async () => {
    await openUsers();

    await press(/\(you\)/);

    expect(await screen.findByText('You are the only admin')).toBeOnTheScreen();
});
