import { router } from 'expo-router';
import { useEffect, useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import Animated, { FadeInUp, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../../constants/colors';
import { RADII } from '../../constants/layout';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { describeAlertOrigin, getAlertAppearance } from '../../utils/alerts';
import IconButton from '../IconButton';
import Row from '../Row';

const DURATION_MS = 8000;

const openSite = ({ siteId }) => router.navigate(`/sites/${siteId}`);

/** Opens the site of a tapped notification, and shows an alert for which the phone showed none. */
export default function AlertBanner() {
    const { pushGateway } = useServices();
    const { top } = useSafeAreaInsets();
    const now = useNow();
    const [alert, setAlert] = useState(null);

    useEffect(
        () =>
            pushGateway.onAlert((pushedAlert, status) => {
                if (status === 'tapped') openSite(pushedAlert);
                if (status === 'notShown') setAlert(pushedAlert);
            }),
        [pushGateway],
    );

    useEffect(() => {
        if (!alert) return undefined;
        AccessibilityInfo.announceForAccessibility(`${alert.siteName}: ${alert.message}`);
        const timer = setTimeout(() => setAlert(null), DURATION_MS);
        return () => clearTimeout(timer);
    }, [alert]);

    if (!alert) return null;
    const { icon, color } = getAlertAppearance(alert);

    function handlePress() {
        setAlert(null);
        openSite(alert);
    }

    return (
        <Animated.View
            key={alert.id}
            entering={FadeInUp}
            exiting={FadeOut}
            style={[styles.banner, { top: top + 6, borderColor: color }]}
        >
            <View style={styles.fill}>
                <Row
                    icon={icon}
                    iconColor={color}
                    title={alert.message}
                    subtitle={describeAlertOrigin(alert, now)}
                    trailing={false}
                    onPress={handlePress}
                />
            </View>
            <IconButton icon="x" label="Dismiss alert" onPress={() => setAlert(null)} />
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    banner: {
        position: 'absolute',
        left: 12,
        right: 12,
        flexDirection: 'row',
        alignItems: 'center',
        gap: 8,
        paddingHorizontal: 14,
        borderRadius: RADII.card,
        borderWidth: 1,
        backgroundColor: COLORS.raised,
        boxShadow: `0 8px 24px ${COLORS.shadow}`,
    },
    fill: { flex: 1 },
});
