import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { useApiAction } from '../../hooks/useApiAction';
import { selectIsOnline } from '../../store/connection/slice';
import { useExtendRearmMutation } from '../../store/sites/endpoints';
import { formatTime } from '../../utils/time';
import AppText from '../AppText';
import Icon from '../Icon';
import TextButton from '../TextButton';

export default function RearmRow({ site }) {
    const isOnline = useSelector(selectIsOnline);
    const runAction = useApiAction();
    const [extendRearm, { isLoading }] = useExtendRearmMutation();

    return (
        <View style={styles.row}>
            <Icon name="timer-outline" size={16} color={COLORS.warning} />
            <AppText variant="captionStrong" color={COLORS.warning} style={styles.text}>
                {`Re-arms at ${formatTime(site.rearmAt, site.timeZone)}`}
            </AppText>
            {site.permissions.canArm && (
                <TextButton
                    label="Extend"
                    accessibilityHint="Adds 30 minutes"
                    disabled={!isOnline || isLoading}
                    onPress={() =>
                        runAction(extendRearm({ siteId: site.id }), 'Extended by 30 minutes')
                    }
                    style={styles.button}
                />
            )}
        </View>
    );
}

const styles = StyleSheet.create({
    row: { minHeight: 30, flexDirection: 'row', alignItems: 'center', gap: 8 },
    text: { flex: 1 },
    button: { marginVertical: -7 },
});
