import { useDispatch, useSelector } from 'react-redux';
import { reconnectRequested, selectIsOffline } from '../../store/connection/slice';
import { selectDeviceLoadStatus } from '../../store/devices/slice';
import ErrorState from '../ErrorState';
import Skeleton from '../Skeleton';

/** The loading or error state of content that needs the devices of `siteId`. */
export default function DevicePlaceholder({ siteId, subject, ...skeletonProps }) {
    const dispatch = useDispatch();
    const hasFailed = useSelector(
        (state) => selectIsOffline(state) || selectDeviceLoadStatus(state, siteId) === 'failed',
    );

    if (!hasFailed) return <Skeleton {...skeletonProps} />;
    return <ErrorState subject={subject} onRetry={() => dispatch(reconnectRequested())} />;
}
