import { screen, waitFor } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { press, typeInto } from '../support/interactions';
import { openUsers } from '../support/openUsers';

test('an invitation carries the trimmed address and the chosen lock', async () => {
    const { backend, gate } = await openUsers();
    await press('Invite someone');
    await typeInto('E-mail address', ' ana@example.com ');
    await press('Open Main gate', 'switch');

    await press('Send invitation');

    expect(await screen.findByRole('status')).toHaveTextContent(/Invitation sent/);
    expect(backend.getRequests('createInvitation')[0].body).toEqual({
        email: 'ana@example.com',
        level: 'user',
        canArm: false,
        lockIds: [gate.id],
    });
});

test.each([
    ['ana', /Enter one e-mail address/],
    ['tom@example.com', 'Already a member.'],
])('inviting %s shows its error on the field', async (email, message) => {
    const body = { errorCode: 'conflict', message: 'Already a member.', field: 'email' };
    await openUsers({ handlers: { createInvitation: createRefusalHandler(409, body) } });
    await press('Invite someone');
    await typeInto('E-mail address', email);

    await press('Send invitation');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.queryByRole('status')).toBeNull();
});

test('an invitation can be re-sent', async () => {
    await openUsers();
    await press(/sam@example.com/);

    await press('Re-send');

    expect(await screen.findByRole('status')).toHaveTextContent(/Invitation sent again/);
});

test('a cancelled invitation leaves the list', async () => {
    await openUsers();
    await press(/sam@example.com/);
    await press('Cancel invitation');

    await press('Yes, cancel it');

    await waitFor(() => expect(screen.queryByText('Invited')).toBeNull());
});
