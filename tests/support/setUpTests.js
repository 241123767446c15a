import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@testing-library/react-native';
import { runCleanupCallbacks } from './cleanup';

configure({ asyncUtilTimeout: 30_000 });

afterEach(async () => {
    await runCleanupCallbacks();
    await AsyncStorage.clear();
    jest.clearAllMocks();
});
