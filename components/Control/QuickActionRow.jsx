import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import GenerateCodeAction from '../AccessCodes/GenerateCodeAction';
import AmendScheduleAction from '../Schedule/AmendScheduleAction';
import QuickAction from './QuickAction';

export default function QuickActionRow({ site }) {
    return (
        <View style={styles.row}>
            {site.permissions.canAmendSchedule && <AmendScheduleAction site={site} />}
            {site.permissions.canManageAccessCodes && <GenerateCodeAction site={site} />}
            {site.hasLiveView && (
                <QuickAction
                    icon="cctv"
                    label="Live view"
                    onPress={() => router.push(`/sites/${site.id}/live-view`)}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 8 },
});
