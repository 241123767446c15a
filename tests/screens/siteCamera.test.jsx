import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createRefusalHandler } from '../support/fakeApi';
import { press, typeInto } from '../support/interactions';
import { buildSite } from '../support/records';
import { renderApp } from '../support/renderApp';

const CAMERA_URL = 'rtsp://camera.invalid/gate';
const SAVED_CAMERA = { hasLiveView: true, rtspUrl: CAMERA_URL, hasRtspCredentials: true };

async function openEditSite(siteFields) {
    const site = buildSite(siteFields);
    const { backend } = await renderApp({
        path: `/sites/${site.id}/edit`,
        sites: [site],
        handlers: { updateSite: () => site },
    });
    return backend;
}

async function saveAndGetBody(backend) {
    await press('Save');
    await waitFor(() => expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen());
    return backend.getRequests('updateSite')[0].body;
}

test('credentials in a pasted URL move into their fields', async () => {
    const backend = await openEditSite();
    await typeInto('RTSP URL', ' rtsp://admin:p@ss%231@camera.invalid/gate ');

    fireEvent(screen.getByLabelText('RTSP URL'), 'blur');

    await waitFor(() => expect(screen.getByLabelText('RTSP URL')).toHaveDisplayValue(CAMERA_URL));
    expect(await saveAndGetBody(backend)).toMatchObject({
        rtspUrl: CAMERA_URL,
        rtspUsername: 'admin',
        rtspPassword: 'p@ss#1',
    });
});

test('a password with a slash in the URL shows the server’s message inline', async () => {
    const backend = await openEditSite();
    const message = 'Type it in the Password field.';
    backend.handlers.updateSite = createRefusalHandler(400, {
        errorCode: 'invalid',
        field: 'rtspUrl',
        message,
    });
    await typeInto('RTSP URL', 'rtsp://admin:12/34@host/stream');
    fireEvent(screen.getByLabelText('RTSP URL'), 'blur');

    await press('Save');

    expect(await screen.findByText(message)).toBeOnTheScreen();
    expect(screen.getByLabelText('RTSP URL')).toHaveDisplayValue('rtsp://admin:12/34@host/stream');
});

test('another scheme is refused inline', async () => {
    await openEditSite();
    await typeInto('RTSP URL', 'http://camera.invalid');

    await press('Save');

    expect(
        await screen.findByText('The address starts with rtsp:// or rtsps://.'),
    ).toBeOnTheScreen();
});

test('a rename sends no camera field', async () => {
    const backend = await openEditSite(SAVED_CAMERA);
    await typeInto('Name', 'Yard B');

    expect(await saveAndGetBody(backend)).toEqual({ name: 'Yard B', timeZone: 'Europe/London' });
});

test('a new path is sent without the blank credentials', async () => {
    const backend = await openEditSite(SAVED_CAMERA);
    await typeInto('RTSP URL', `${CAMERA_URL}2`);

    expect(await saveAndGetBody(backend)).toEqual({
        name: 'Yard A',
        timeZone: 'Europe/London',
        rtspUrl: `${CAMERA_URL}2`,
    });
});

test('a manager has no camera fields', async () => {
    await openEditSite({ level: 'manager', hasLiveView: true });

    await screen.findByLabelText('Name');

    expect(screen.queryByLabelText('RTSP URL')).toBeNull();
});
