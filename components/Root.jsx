import { ExpoRoot } from 'expo-router';
import { Provider } from 'react-redux';
import { PersistGate } from 'redux-persist/integration/react';
import { ServicesContext } from '../services/servicesContext';

/** Every entry point renders this with its own `services` and the store made from them. */
export default function Root({ services, store, persistor, routeContext, location }) {
    return (
        <ServicesContext value={services}>
            <Provider store={store}>
                <PersistGate persistor={persistor}>
                    <ExpoRoot context={routeContext} location={location} />
                </PersistGate>
            </Provider>
        </ServicesContext>
    );
}
