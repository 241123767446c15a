import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useListAlertsQuery } from '../../store/alerts/endpoints';
import IconButton from '../IconButton';
import StyledText from '../StyledText';

const MAX_SHOWN_COUNT = 99;

export default function AlertBell() {
    const alertCount = useListAlertsQuery().data?.unacknowledgedCount ?? 0;

    return (
        <IconButton
            icon="bell"
            label={alertCount > 0 ? `Alerts, ${alertCount} not acknowledged` : 'Alerts'}
            onPress={() => router.push('/alerts')}
        >
            {alertCount > 0 && (
                <View style={styles.badge}>
                    <StyledText
                        variant="smallStrong"
                        color={COLORS.screen}
                        allowFontScaling={false}
                    >
                        {alertCount > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : alertCount}
                    </StyledText>
                </View>
            )}
        </IconButton>
    );
}

const styles = StyleSheet.create({
    badge: {
        position: 'absolute',
        top: -4,
        right: -4,
        minWidth: 20,
        height: 20,
        alignItems: 'center',
        justifyContent: 'center',
        paddingHorizontal: 5,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.error,
    },
});
