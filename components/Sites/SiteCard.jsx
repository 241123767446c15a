import { router } from 'expo-router';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import { selectSite } from '../../store/sites/slice';
import { addAlpha } from '../../utils/colors';
import { getCctvAppearance } from '../../utils/devices';
import { getProblemAppearance } from '../../utils/problems';
import { capitalize } from '../../utils/text';
import { formatAge } from '../../utils/time';
import Badge from '../Badge';
import Card from '../Card';
import IconBadge from '../IconBadge';
import StyledText from '../StyledText';
import EntranceSummary from './EntranceSummary';
import ProblemSummary from './ProblemSummary';

function getProblemBorder([mostUrgentProblem]) {
    return { borderColor: addAlpha(getProblemAppearance(mostUrgentProblem.kind).color, 0.4) };
}

function SiteCard({ siteId }) {
    const site = useSelector((state) => selectSite(state, siteId));
    const now = useNow();
    const isCompact = useIsCompact();
    if (!site) return null;
    const { icon, color, label } = getCctvAppearance(site);
    const hasProblem = site.problems.length > 0;

    return (
        <Card
            onPress={() => router.push(`/sites/${siteId}`)}
            style={[styles.card, hasProblem && getProblemBorder(site.problems)]}
        >
            <View style={styles.row}>
                {!isCompact && <IconBadge icon={icon} color={color} />}
                <View style={styles.title}>
                    <StyledText variant="subtitle" style={styles.name}>
                        {site.name}
                    </StyledText>
                    <Badge label={label} color={color} />
                </View>
            </View>
            {hasProblem && <ProblemSummary problems={site.problems} />}
            <View style={styles.row}>
                <EntranceSummary site={site} />
                <StyledText variant="caption" color={COLORS.secondaryText}>
                    {site.lastEventAt
                        ? capitalize(formatAge(site.lastEventAt, now))
                        : 'No events yet'}
                </StyledText>
            </View>
        </Card>
    );
}

export default memo(SiteCard);

const styles = StyleSheet.create({
    card: { gap: 12 },
    row: { flexDirection: 'row', alignItems: 'center', gap: 12 },
    // The badge wraps below a name that needs the whole width.
    title: {
        flex: 1,
        flexDirection: 'row',
        flexWrap: 'wrap',
        alignItems: 'center',
        justifyContent: 'space-between',
        gap: 6,
    },
    name: { flexShrink: 1 },
});
