import { router } from 'expo-router';
import Button from '../Button';

export default function PairDeviceButton({ siteId }) {
    return (
        <Button
            label="Pair device"
            icon="plus"
            onPress={() => router.push(`/sites/${siteId}/pair-device`)}
        />
    );
}
