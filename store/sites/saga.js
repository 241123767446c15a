import { all, call, put, select, takeEvery } from 'redux-saga/effects';
import { callApi } from '../callApi';
import { selectUser, userLoaded } from '../session/slice';
import { membershipRemoved, siteRemoved } from '../socketActions';
import { toastShown } from '../toast/slice';
import { selectSite, selectSiteIds, siteAccessEnded, sitesLoaded } from './slice';

function* endSiteAccess(siteId, getExplanation) {
    const site = yield select(selectSite, siteId);
    yield put(siteAccessEnded(siteId));
    if (site && getExplanation)
        yield put(toastShown({ tone: 'warning', title: getExplanation(site) }));
}

const explainLostAccess = (site) => `You no longer have access to ${site.name}`;
const explainDeletion = (site) => `${site.name} was deleted`;

export function* loadSitesAndUser() {
    const previousSiteIds = yield select(selectSiteIds);
    const [{ items: sites }, user] = yield all([
        call(callApi, { path: '/sites' }),
        call(callApi, { path: '/me' }),
    ]);

    const siteIds = new Set(sites.map(({ id }) => id));
    for (const siteId of previousSiteIds.filter((id) => !siteIds.has(id))) {
        yield call(endSiteAccess, siteId, explainLostAccess);
    }
    yield put(userLoaded(user));
    yield put(sitesLoaded(sites));
}

function* handleSiteRemoved({ payload: { siteId, userId } }) {
    const user = yield select(selectUser);
    yield call(endSiteAccess, siteId, userId === user.id ? undefined : explainDeletion);
}

function* handleMembershipRemoved({ payload: { siteId } }) {
    yield call(endSiteAccess, siteId, explainLostAccess);
}

export function* watchSites() {
    yield takeEvery(siteRemoved.match, handleSiteRemoved);
    yield takeEvery(membershipRemoved.match, handleMembershipRemoved);
}
