import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { TRANSITIONAL_STATES } from '../../constants/devices';
import { useNow } from '../../hooks/useNow';
import { useSiteDevices } from '../../hooks/useSiteDevices';
import { selectCommandFailure } from '../../store/commands/slice';
import { isRecorder } from '../../utils/devices';
import { describeCause } from '../../utils/events/describeCause';
import { joinParts } from '../../utils/text';
import { formatPastTime } from '../../utils/time';
import StyledText from '../StyledText';

function describeUnknownState(recorders) {
    if (recorders.some((recorder) => recorder.isOffline)) return 'The recorder is offline';
    if (recorders.some((recorder) => recorder.state === 'unknown')) return 'Not heard from yet';
    return 'Waiting for an update';
}

function describeState(site, recorders, now) {
    if (site.cctvCount === 0) return 'No recorder paired';
    if (TRANSITIONAL_STATES.includes(site.cctvState)) return 'Waiting for the recorder';
    if (site.cctvState === 'unknown') return describeUnknownState(recorders);
    return joinParts(
        `Since ${formatPastTime(site.cctvChangedAt, site.timeZone, now)}`,
        describeCause({ ...site.cctvCause, deviceType: 'cctv' }),
    );
}

export default function CctvCaption({ site }) {
    const now = useNow();
    const recorders = useSiteDevices(site.id, isRecorder);
    const failureMessage = useSelector((state) =>
        recorders.map(({ id }) => selectCommandFailure(state, id)).find(Boolean),
    );

    return (
        <StyledText
            variant="caption"
            color={failureMessage ? COLORS.warning : COLORS.secondaryText}
            numberOfLines={3}
        >
            {failureMessage ?? describeState(site, recorders, now)}
        </StyledText>
    );
}
