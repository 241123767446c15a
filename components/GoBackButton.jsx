import { router } from 'expo-router';
import Button from './Button';

export default function GoBackButton() {
    return <Button label="Go back" variant="secondary" onPress={() => router.back()} />;
}
