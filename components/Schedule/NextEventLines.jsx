import { router } from 'expo-router';
import { useState } from 'react';
import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { ACTIONS } from '../../constants/devices';
import { useLineSeparator } from '../../hooks/useLineSeparator';
import { useNow } from '../../hooks/useNow';
import { selectIsOnline } from '../../store/connection/slice';
import { formatOccurrenceTime, listOverrides } from '../../utils/schedule';
import StyledText from '../StyledText';
import AmendSheet from './AmendSheet';
import OverrideLine from './OverrideLine';
import ScheduleLine from './ScheduleLine';

const MAX_OVERRIDE_LINE_COUNT = 2;

function OverrideSummary({ site }) {
    const overrides = listOverrides(site);
    if (overrides.length > MAX_OVERRIDE_LINE_COUNT) {
        return (
            <ScheduleLine icon="skip-forward" color={COLORS.warning}>
                {site.skippedOverrides.length} events skipped
            </ScheduleLine>
        );
    }
    return overrides.map((override) => (
        <OverrideLine key={override.id} site={site} override={override} />
    ));
}

export default function NextEventLines({ site }) {
    const { nextEvent, timeZone, permissions } = site;
    const isOnline = useSelector(selectIsOnline);
    const now = useNow();
    const separator = useLineSeparator();
    const [isAmending, setIsAmending] = useState(false);
    const amendButton = { label: 'Amend', disabled: !isOnline, onPress: () => setIsAmending(true) };
    const setUpButton = {
        label: 'Set up',
        'aria-label': 'Set up the schedule',
        onPress: () => router.push(`/sites/${site.id}/schedule`),
    };

    return (
        <>
            {nextEvent ? (
                <ScheduleLine
                    icon="clock"
                    color={COLORS.text}
                    buttonProps={permissions.canAmendSchedule && amendButton}
                >
                    Next:{' '}
                    <StyledText variant="captionStrong">
                        {ACTIONS[nextEvent.action].label}
                    </StyledText>
                    {separator + formatOccurrenceTime(nextEvent.at, timeZone, now)}
                </ScheduleLine>
            ) : (
                <ScheduleLine icon="clock" buttonProps={permissions.canEditSchedule && setUpButton}>
                    No scheduled events
                </ScheduleLine>
            )}
            <OverrideSummary site={site} />
            <AmendSheet visible={isAmending} site={site} onClose={() => setIsAmending(false)} />
        </>
    );
}
