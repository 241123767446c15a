import { call, getContext } from 'redux-saga/effects';

export function* callApi(request) {
    const sendRequest = yield getContext('sendRequest');
    return yield call(sendRequest, request);
}
