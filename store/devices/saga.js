import { call, put, race, take, takeEvery } from 'redux-saga/effects';
import { callApi } from '../callApi';
import { isInterruption } from '../connection/slice';
import { devicesFailed, devicesLoaded, devicesRequested } from './slice';

function* loadDevices({ payload: siteId }) {
    try {
        // A response from before an interruption cannot be marked as current.
        const [response] = yield race([
            call(callApi, { path: '/sites/{siteId}/devices', pathParams: { siteId } }),
            take(isInterruption),
        ]);
        if (response) yield put(devicesLoaded({ siteId, devices: response.items }));
    } catch {
        yield put(devicesFailed(siteId));
    }
}

export function* watchDevices() {
    yield takeEvery(devicesRequested.match, loadDevices);
}
