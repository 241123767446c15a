import { router } from 'expo-router';
import QuickAction from '../Control/QuickAction';

export default function GenerateCodeAction({ site }) {
    return (
        <QuickAction
            icon="dialpad"
            label="Generate code"
            onPress={() => router.push(`/sites/${site.id}/access-codes`)}
        />
    );
}
