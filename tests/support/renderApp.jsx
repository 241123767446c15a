import AsyncStorage from '@react-native-async-storage/async-storage';
import { render, screen, waitFor } from '@testing-library/react-native';
import Root from '../../components/Root';
import { selectConnectionStatus } from '../../store/connection/slice';
import { createStore } from '../../store/createStore';
import { addCleanupCallback } from './cleanup';
import { startFakeBackend } from './fakeBackend';
import { createFakeServices } from './fakeServices';
import { routeContext } from './routeContext';

/** Starts the app with whatever is in storage, as a launch does. */
export function launchApp(backend, { path = '/', services: testServices } = {}) {
    const services = { ...createFakeServices(backend.url), ...testServices };
    const { store, persistor, stop } = createStore(services, { cacheWriteIntervalMs: 0 });
    const view = render(
        <Root
            services={services}
            store={store}
            persistor={persistor}
            routeContext={routeContext}
            location={path}
        />,
    );

    async function quitApp() {
        view.unmount();
        await persistor.flush();
        stop();
    }
    addCleanupCallback(quitApp);

    const waitForConnectionStatus = (status) =>
        waitFor(() => expect(selectConnectionStatus(store.getState())).toBe(status));
    return { backend, services, store, quitApp, waitForConnectionStatus };
}

/** Opens the whole app at `path`, signed in and online. Other options go to `startFakeBackend`. */
export async function renderApp({ path, services, ...backendOptions } = {}) {
    const backend = await startFakeBackend(backendOptions);
    const session = { token: JSON.stringify('test-token'), user: JSON.stringify(backend.user) };
    await AsyncStorage.setItem('persist:session', JSON.stringify(session));
    const app = launchApp(backend, { path, services });
    await app.waitForConnectionStatus('online');
    await waitFor(() => expect(screen.toJSON()).not.toBeNull());
    return app;
}
