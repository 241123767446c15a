import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated from 'react-native-reanimated';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { CARD_PADDING, RADII } from '../../constants/layout';
import { useColorFade } from '../../hooks/useColorFade';
import { useIsCompact } from '../../hooks/useIsCompact';
import { selectRequestedAction } from '../../store/commands/slice';
import { addAlpha } from '../../utils/colors';
import { getCctvAppearance } from '../../utils/devices';
import NextEventLines from '../Schedule/NextEventLines';
import StateRing from '../StateRing';
import StyledText from '../StyledText';
import CctvButtons from './CctvButtons';
import CctvCaption from './CctvCaption';
import OpenEntrances from './OpenEntrances';
import RearmLine from './RearmLine';

const TRANSITIONAL_STATE_BY_ACTION = { arm: 'arming', disarm: 'disarming' };
// A longer state label does not fit beside the ring at headline size.
const MAX_HEADLINE_LENGTH = 10;
const MAX_COMPACT_HEADLINE_LENGTH = 8;

export default function CctvCard({ site: reportedSite }) {
    const requestedAction = useSelector((state) => selectRequestedAction(state, reportedSite.id));
    const cctvState = TRANSITIONAL_STATE_BY_ACTION[requestedAction] ?? reportedSite.cctvState;
    const site = { ...reportedSite, cctvState };
    const { icon, color, label } = getCctvAppearance(site);
    const borderStyle = useColorFade('borderColor', addAlpha(color, 0.3));
    const isCompact = useIsCompact();
    const maxHeadlineLength = isCompact ? MAX_COMPACT_HEADLINE_LENGTH : MAX_HEADLINE_LENGTH;

    return (
        <Animated.View style={[styles.card, borderStyle]}>
            <LinearGradient
                colors={[addAlpha(color, 0.15), addAlpha(color, 0)]}
                start={[0, 0]}
                end={[0.75, 0.75]}
                style={StyleSheet.absoluteFill}
            />
            <View style={styles.stateRow}>
                <StateRing icon={icon} color={color} size={isCompact ? 72 : 96} />
                <View style={styles.stateText}>
                    <StyledText variant="sectionLabel" color={COLORS.label}>
                        CCTV
                    </StyledText>
                    <StyledText
                        role="heading"
                        variant={label.length > maxHeadlineLength ? 'title' : 'headline'}
                        color={color}
                        numberOfLines={1}
                        adjustsFontSizeToFit
                    >
                        {label}
                    </StyledText>
                    <CctvCaption site={site} />
                </View>
            </View>
            <OpenEntrances site={site} />
            {site.permissions.canArm && site.cctvCount > 0 && <CctvButtons site={site} />}
            <View style={styles.scheduleLines}>
                {site.rearmAt && <RearmLine site={site} />}
                <NextEventLines site={site} />
            </View>
        </Animated.View>
    );
}

const styles = StyleSheet.create({
    card: {
        gap: 14,
        padding: CARD_PADDING,
        borderRadius: RADII.sheet,
        borderWidth: 1,
        backgroundColor: COLORS.card,
        overflow: 'hidden',
    },
    stateRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    stateText: { flex: 1 },
    // The touch targets overlap the card's own spacing.
    scheduleLines: { marginVertical: -9 },
});
