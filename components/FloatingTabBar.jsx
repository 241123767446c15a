import { BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../constants/colors';
import { RADII, TAB_BAR_HEIGHT, TAB_DISC_SIZE } from '../constants/layout';
import { addAlpha } from '../utils/colors';
import BrandMark from './BrandMark';
import Icon from './Icon';
import Touchable from './Touchable';

const MIN_BOTTOM_MARGIN = 12;
const FADE_COLORS = [addAlpha(COLORS.screen, 0), addAlpha(COLORS.screen, 0.85), COLORS.screen];

const TABS = {
    events: { label: 'Events', icon: 'activity' },
    index: { label: 'Sites' },
    settings: { label: 'Settings', icon: 'settings' },
};

export default function FloatingTabBar({ state, navigation, insets }) {
    function renderTab({ key, name }, index) {
        const { label, icon } = TABS[name];
        const isSelected = index === state.index;
        return (
            <Touchable
                key={key}
                role="tab"
                aria-label={label}
                aria-selected={isSelected}
                onPress={() => navigation.navigate(name)}
                style={icon && styles.tab}
            >
                {icon ? (
                    <Icon
                        name={icon}
                        size={24}
                        color={isSelected ? COLORS.actionText : COLORS.text}
                    />
                ) : (
                    <BrandMark size={TAB_DISC_SIZE} borderRadius={RADII.capsule} />
                )}
                {icon && isSelected && <View style={styles.indicator} />}
            </Touchable>
        );
    }

    return (
        <View
            style={[
                styles.container,
                { paddingBottom: Math.max(insets.bottom - 6, MIN_BOTTOM_MARGIN) },
            ]}
        >
            <LinearGradient colors={FADE_COLORS} style={styles.fade} />
            <View role="tablist" style={styles.tabs}>
                <BlurView tint="dark" intensity={30} style={styles.capsule}>
                    <View style={styles.capsuleFill} />
                </BlurView>
                {state.routes.map(renderTab)}
            </View>
        </View>
    );
}

const styles = StyleSheet.create({
    container: {
        position: 'absolute',
        left: 0,
        right: 0,
        bottom: 0,
        alignItems: 'center',
        paddingTop: 32,
        pointerEvents: 'box-none',
    },
    fade: { ...StyleSheet.absoluteFill, pointerEvents: 'none' },
    tabs: { width: 262, height: TAB_DISC_SIZE, flexDirection: 'row', alignItems: 'center' },
    capsule: {
        position: 'absolute',
        left: 0,
        right: 0,
        height: TAB_BAR_HEIGHT,
        borderRadius: RADII.capsule,
        borderWidth: 1,
        borderColor: COLORS.border,
        overflow: 'hidden',
    },
    capsuleFill: { flex: 1, backgroundColor: COLORS.tabBar },
    tab: { flex: 1, height: TAB_BAR_HEIGHT, alignItems: 'center', justifyContent: 'center' },
    indicator: {
        position: 'absolute',
        bottom: 9,
        width: 4,
        height: 4,
        borderRadius: RADII.capsule,
        backgroundColor: COLORS.actionText,
    },
});
