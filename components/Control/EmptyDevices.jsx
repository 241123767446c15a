import PairDeviceButton from '../Devices/PairDeviceButton';
import EmptyState from '../EmptyState';

export default function EmptyDevices({ siteId, canPairDevices }) {
    return (
        <EmptyState
            icon="link-variant"
            title="Pair your first device"
            message={
                canPairDevices
                    ? 'Add a CCTV recorder, lock or sensor by its serial number.'
                    : 'An admin can add a CCTV recorder, lock or sensor to this site.'
            }
        >
            {canPairDevices && <PairDeviceButton siteId={siteId} />}
        </EmptyState>
    );
}
