import { addNetworkStateListener } from 'expo-network';
import { AppState } from 'react-native';
import { buffers, eventChannel } from 'redux-saga';
import { connectSocket } from '../../services/socket';
import { sessionExpired } from '../session/slice';
import { createSocketAction } from '../socketActions';
import { connectionLost, reconnectRequested } from './slice';

export function createSocketChannel(apiUrl, getAuth) {
    return eventChannel((emit) => {
        const { socket, close } = connectSocket(apiUrl, getAuth);
        socket.onAny((name, payload) => emit(createSocketAction(name)(payload)));
        socket.on('disconnect', () => emit(connectionLost()));
        socket.on('connect_error', (error) =>
            emit(error.data?.errorCode === 'unauthenticated' ? sessionExpired() : connectionLost()),
        );
        return close;
    }, buffers.expanding());
}

export function createNetworkChannel() {
    return eventChannel((emit) => {
        let wasConnected = true;
        const subscription = addNetworkStateListener(({ isConnected }) => {
            if (isConnected === wasConnected) return;
            wasConnected = isConnected;
            if (!isConnected) emit(connectionLost());
            emit(reconnectRequested());
        });
        return () => subscription.remove();
    }, buffers.expanding());
}

/** A socket that was suspended in the background can be dead and still report being connected. */
export function createForegroundChannel() {
    return eventChannel((emit) => {
        let wasInBackground = false;
        const subscription = AppState.addEventListener('change', (appState) => {
            if (appState === 'inactive') return;
            if (appState === 'active' && wasInBackground) emit(reconnectRequested());
            wasInBackground = appState === 'background';
        });
        return () => subscription.remove();
    }, buffers.expanding());
}
