import { useEffect, useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connection/slice';
import { feedClosed, feedPageRequested, selectFeed } from '../store/feed/slice';

/** Returns the live, paged list of the events that match the filter. */
export function useFeed({ siteId, deviceId }) {
    const dispatch = useDispatch();
    const filter = useMemo(() => ({ siteId, deviceId }), [siteId, deviceId]);
    const feed = useSelector((state) => selectFeed(state, filter));
    const isOnline = useSelector(selectIsOnline);
    const shouldLoad = isOnline && feed.status === 'stale';

    useEffect(() => {
        if (shouldLoad) dispatch(feedPageRequested({ filter }));
    }, [dispatch, filter, shouldLoad]);

    useEffect(() => () => void dispatch(feedClosed(filter)), [dispatch, filter]);

    function loadNextPage() {
        if (isOnline && feed.hasMore && feed.status !== 'loading') {
            dispatch(feedPageRequested({ filter, cursor: feed.events.at(-1).id }));
        }
    }

    return { ...feed, loadNextPage, reload: () => dispatch(feedPageRequested({ filter })) };
}
