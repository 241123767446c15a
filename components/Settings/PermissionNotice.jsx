import { Linking, StyleSheet } from 'react-native';
import Notice from '../Notice';
import TextButton from '../TextButton';

export default function PermissionNotice() {
    return (
        <Notice
            title="Notifications are off for Palisade"
            message="Alerts still appear under the bell, in Events and in e-mail copies."
        >
            <TextButton
                label="Open phone settings"
                onPress={() => Linking.openSettings()}
                style={styles.button}
            />
        </Notice>
    );
}

const styles = StyleSheet.create({
    button: { alignSelf: 'flex-start', marginTop: -6, marginBottom: -12 },
});
