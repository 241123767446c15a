import { call, put, race, take, takeEvery } from 'redux-saga/effects';
import { callApi } from '../callApi';
import { feedPageFailed, feedPageLoaded, feedPageRequested, getFeedKey } from './slice';

function* loadPage({ payload: { filter, cursor } }) {
    const isNewerRequest = (action) =>
        feedPageRequested.match(action) && getFeedKey(action.payload.filter) === getFeedKey(filter);
    try {
        const [page] = yield race([
            call(callApi, { path: '/events', query: { ...filter, cursor } }),
            take(isNewerRequest),
        ]);
        if (page) yield put(feedPageLoaded({ filter, cursor, page }));
    } catch {
        yield put(feedPageFailed({ filter }));
    }
}

export function* watchFeed() {
    yield takeEvery(feedPageRequested.match, loadPage);
}
