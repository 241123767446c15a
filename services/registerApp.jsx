import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import Root from '../components/Root';
import { createStore } from '../store/createStore';

const routeContext = require.context('../app');

export function registerApp(services) {
    // The root layout hides the splash screen once the stored session and the fonts are loaded.
    SplashScreen.preventAutoHideAsync();
    const { store, persistor } = createStore(services);
    registerRootComponent(() => (
        <Root services={services} store={store} persistor={persistor} routeContext={routeContext} />
    ));
}
