import { memo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { shallowEqual, useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { selectSite } from '../../store/sites/slice';
import { describeEvent } from '../../utils/events/describeEvent';
import { joinParts } from '../../utils/text';
import { formatForeignTimeZone, formatTime } from '../../utils/time';
import GroupItem from '../GroupItem';
import Row from '../Row';
import StyledText from '../StyledText';

const NEW_EVENT_AGE_MS = 5000;

function selectSiteAppearance(state, siteId) {
    const site = selectSite(state, siteId);
    return site && { name: site.name, timeZone: site.timeZone, invertColours: site.invertColours };
}

function EventRow({ event, hasSiteName, isFirst, isLast }) {
    const site = useSelector((state) => selectSiteAppearance(state, event.siteId), shallowEqual);
    const [isNew] = useState(() => Date.now() - new Date(event.at) < NEW_EVENT_AGE_MS);
    if (!site) return null;

    const { title, cause, note, icon, color } = describeEvent(event, site);
    const time = (
        <StyledText variant="caption" color={COLORS.secondaryText} isTabular style={styles.time}>
            {formatTime(event.at, site.timeZone)}
        </StyledText>
    );
    const subtitle = joinParts(
        cause,
        hasSiteName && site.name,
        formatForeignTimeZone(event.at, site.timeZone),
    );

    return (
        <GroupItem isFirst={isFirst} isLast={isLast}>
            <Animated.View entering={isNew ? FadeInUp : undefined}>
                <Row
                    accessible
                    role="listitem"
                    icon={icon}
                    iconColor={color}
                    title={title}
                    subtitle={subtitle}
                    trailing={time}
                >
                    {Boolean(note) && (
                        <StyledText variant="caption" color={color}>
                            {note}
                        </StyledText>
                    )}
                </Row>
            </Animated.View>
        </GroupItem>
    );
}

export default memo(EventRow);

const styles = StyleSheet.create({
    time: { alignSelf: 'flex-start', marginTop: 2 },
});
