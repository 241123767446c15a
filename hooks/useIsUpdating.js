import { useSelector } from 'react-redux';
import { selectIsOffline } from '../store/connection/slice';
import { selectDeviceLoadStatus } from '../store/devices/slice';

/** True while the site's cached states are shown and its current ones are loading. */
export function useIsUpdating(siteId) {
    return useSelector(
        (state) =>
            !selectIsOffline(state) &&
            ['stale', 'loading'].includes(selectDeviceLoadStatus(state, siteId)),
    );
}
