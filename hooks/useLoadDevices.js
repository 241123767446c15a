import { useEffect } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectIsOnline } from '../store/connection/slice';
import { devicesRequested, selectDeviceLoadStatus } from '../store/devices/slice';

/** Loads the devices of `siteId` once for each connection. The socket then keeps them current. */
export function useLoadDevices(siteId) {
    const dispatch = useDispatch();
    const shouldLoad = useSelector(
        (state) =>
            Boolean(siteId) &&
            selectIsOnline(state) &&
            selectDeviceLoadStatus(state, siteId) === 'stale',
    );

    useEffect(() => {
        if (shouldLoad) dispatch(devicesRequested(siteId));
    }, [dispatch, shouldLoad, siteId]);
}
