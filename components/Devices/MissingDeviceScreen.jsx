import { useSelector } from 'react-redux';
import { selectAreDevicesLoaded } from '../../store/devices/slice';
import EmptyState from '../EmptyState';
import GoBackButton from '../GoBackButton';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import StackHeader from '../StackHeader';
import DevicePlaceholder from './DevicePlaceholder';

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
                    >
                        <GoBackButton />
                    </EmptyState>
                ) : (
                    <DevicePlaceholder siteId={site.id} subject="the device" />
                )}
            </ScrollContent>
        </Screen>
    );
}
