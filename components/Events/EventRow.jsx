import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { shallowEqual, useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { selectSite } from '../../store/sites/slice';
import { describeEvent } from '../../utils/events/describeEvent';
import { joinParts } from '../../utils/text';
import { formatForeignTimeZone, formatTime } from '../../utils/time';
import GroupItem from '../GroupItem';
import IconBadge from '../IconBadge';
import StyledText from '../StyledText';

const NEW_EVENT_AGE_MS = 5000;

function selectSiteAppearance(state, siteId) {
    const site = selectSite(state, siteId);
    return site && { name: site.name, timeZone: site.timeZone, invertColours: site.invertColours };
}

function EventRow({ event, hasSiteName, hasDeviceName, isFirst, isLast }) {
    const site = useSelector((state) => selectSiteAppearance(state, event.siteId), shallowEqual);
    const [isNew] = useState(() => Date.now() - new Date(event.at) < NEW_EVENT_AGE_MS);
    if (!site) return null;

    const { title, shortTitle = title, cause, note, icon, color } = describeEvent(event, site);
    const subtitle = joinParts(
        cause,
        hasSiteName && site.name,
        formatForeignTimeZone(event.at, site.timeZone),
    );

    return (
        <GroupItem isFirst={isFirst} isLast={isLast}>
            <Animated.View
                accessible
                role="listitem"
                entering={isNew ? FadeInUp : undefined}
                style={styles.row}
            >
                <IconBadge icon={icon} color={color} />
                <View style={styles.text}>
                    <View style={styles.titleRow}>
                        <StyledText variant="rowTitle" style={styles.title}>
                            {hasDeviceName ? title : shortTitle}
                        </StyledText>
                        <StyledText variant="caption" color={COLORS.secondaryText} isTabular>
                            {formatTime(event.at, site.timeZone)}
                        </StyledText>
                    </View>
                    {subtitle !== '' && (
                        <StyledText variant="caption" color={COLORS.secondaryText}>
                            {subtitle}
                        </StyledText>
                    )}
                    {Boolean(note) && (
                        <StyledText variant="caption" color={color}>
                            {note}
                        </StyledText>
                    )}
                </View>
            </Animated.View>
        </GroupItem>
    );
}

export default memo(EventRow);

const styles = StyleSheet.create({
    row: { flexDirection: 'row', gap: 12, paddingVertical: 12 },
    text: { flex: 1, justifyContent: 'center', gap: 1 },
    titleRow: { flexDirection: 'row', alignItems: 'baseline', gap: 8 },
    title: { flex: 1 },
});
