import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { runCleanupCallbacks } from './cleanup';

configure({ asyncUtilTimeout: 30_000 });

const consoleSpies = [jest.spyOn(console, 'error'), jest.spyOn(console, 'warn')];

// Real sockets and timers update the app at any moment, so updates cannot all be inside `act`.
beforeEach(() => {
    globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
    try {
        await runCleanupCallbacks();
        expect(consoleSpies.flatMap((spy) => spy.mock.calls)).toEqual([]);
    } finally {
        await AsyncStorage.clear();
        jest.clearAllMocks();
    }
});
