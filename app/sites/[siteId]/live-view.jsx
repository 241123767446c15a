import { router } from 'expo-router';
import Button from '../../../components/Button';
import EmptyState from '../../../components/EmptyState';
import CameraScreen from '../../../components/LiveView/CameraScreen';
import Screen from '../../../components/Screen';
import ScrollContent from '../../../components/ScrollContent';
import StackHeader from '../../../components/StackHeader';
import { useSite } from '../../../hooks/useSite';

export default function LiveViewScreen() {
    const site = useSite();
    const header = <StackHeader title="Live view" subtitle={site.name} />;
    if (site.hasLiveView) return <CameraScreen siteId={site.id} header={header} />;

    const { canEditCamera } = site.permissions;
    return (
        <Screen header={header}>
            <ScrollContent>
                <EmptyState
                    icon="cctv"
                    title="No camera yet"
                    message={
                        canEditCamera
                            ? 'Add your camera’s RTSP URL to see the gate before you open it.'
                            : 'An admin can add a camera to this site.'
                    }
                >
                    {canEditCamera && (
                        <Button
                            label="Add camera"
                            icon="plus"
                            onPress={() => router.push(`/sites/${site.id}/edit`)}
                        />
                    )}
                </EmptyState>
            </ScrollContent>
        </Screen>
    );
}
