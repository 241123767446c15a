import { StyleSheet, View } from 'react-native';
import { GAP } from '../../constants/layout';
import InlineMessage from '../InlineMessage';
import Notice from '../Notice';
import WeekChart from './WeekChart';

export default function ScheduleOverview({ site, entries }) {
    return (
        <View style={styles.overview}>
            {site.cctvCount === 0 && (
                <Notice
                    icon="alert-triangle"
                    title="Nothing to arm yet"
                    message="The schedule has no effect until a CCTV recorder is paired."
                />
            )}
            <WeekChart site={site} entries={entries} />
            {!site.permissions.canEditSchedule && (
                <InlineMessage icon="lock">
                    Only an admin can change the weekly schedule.
                </InlineMessage>
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    overview: { gap: GAP },
});
