import Button from '../Button';
import PairDeviceButton from '../Devices/PairDeviceButton';
import EmptyState from '../EmptyState';

export default function EmptyRules({ siteId, hasEnoughDevices, onAdd }) {
    return (
        <EmptyState
            icon="lightning-bolt-outline"
            title="No rules yet"
            message={
                hasEnoughDevices
                    ? 'Let one device drive another: opening the gate can disarm the CCTV.'
                    : 'A rule links two devices, and one must be a recorder, a lock or an output.'
            }
        >
            {hasEnoughDevices ? (
                <Button label="Add the first rule" icon="plus" onPress={onAdd} />
            ) : (
                <PairDeviceButton siteId={siteId} />
            )}
        </EmptyState>
    );
}
