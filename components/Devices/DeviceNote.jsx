import { useSelector } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { LOW_BATTERY_PERCENT, STATE_LABELS } from '../../constants/devices';
import { useNow } from '../../hooks/useNow';
import { selectCommandFailure } from '../../store/commands/slice';
import { capitalize } from '../../utils/text';
import { formatAge } from '../../utils/time';
import StyledText from '../StyledText';

function LastKnownState({ device, isCentered }) {
    const now = useNow();
    return (
        <StyledText variant="small" color={COLORS.secondaryText} isCentered={isCentered}>
            {`${STATE_LABELS[device.state]} when last seen, ${formatAge(device.lastSeen, now)}`}
        </StyledText>
    );
}

function getWarning({ faultType, battery }) {
    if (faultType) return capitalize(faultType);
    return battery !== null && battery < LOW_BATTERY_PERCENT ? `Battery ${battery}%` : undefined;
}

/** The most urgent thing to know about a device besides its state, if there is one. */
export default function DeviceNote({ device, isCentered = false }) {
    const failureMessage = useSelector((state) => selectCommandFailure(state, device.id));
    if (device.isOffline && device.lastSeen) {
        return <LastKnownState device={device} isCentered={isCentered} />;
    }

    const warning = failureMessage ?? getWarning(device);
    if (!warning) return null;
    const color = device.faultType === 'forced' ? COLORS.error : COLORS.warning;
    return (
        <StyledText variant="small" color={color} isCentered={isCentered}>
            {warning}
        </StyledText>
    );
}
