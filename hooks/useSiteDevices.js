import { shallowEqual, useSelector } from 'react-redux';
import { selectSiteDevices } from '../store/devices/slice';

/** Returns the site's devices that pass `isIncluded`, and re-renders only when those change. */
export function useSiteDevices(siteId, isIncluded = () => true) {
    return useSelector(
        (state) => selectSiteDevices(state, siteId).filter(isIncluded),
        shallowEqual,
    );
}
