import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { GUTTER } from '../constants/layout';
import Button from './Button';
import EmptyState from './EmptyState';

export default function CrashScreen({ retry }) {
    return (
        <View style={styles.screen}>
            <EmptyState
                icon="alert-circle-outline"
                color={COLORS.warning}
                title="This screen stopped working"
                message="Your sites, schedules and rules are not affected."
            >
                <Button label="Reload" icon="refresh-cw" onPress={retry} />
            </EmptyState>
        </View>
    );
}

const styles = StyleSheet.create({
    screen: { flex: 1, padding: GUTTER, backgroundColor: COLORS.screen },
});
