import { useSelector } from 'react-redux';
import { selectAreDevicesLoaded } from '../../store/devices/slice';
import EmptyState from '../EmptyState';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import Skeleton from '../Skeleton';
import StackHeader from '../StackHeader';

export default function MissingDeviceScreen({ site }) {
    const areDevicesLoaded = useSelector((state) => selectAreDevicesLoaded(state, site.id));
    return (
        <Screen header={<StackHeader title="Device" subtitle={site.name} />}>
            <ScrollContent>
                {areDevicesLoaded ? (
                    <EmptyState
                        icon="link-variant-off"
                        title="This device was deleted"
                        message="Its history is still in Events."
                    />
                ) : (
                    <Skeleton />
                )}
            </ScrollContent>
        </Screen>
    );
}
