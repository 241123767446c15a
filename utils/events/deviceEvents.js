import { COLORS } from '../../constants/colors';
import { TIMEOUT_MESSAGE } from '../../constants/devices';
import { resolveStateColor } from '../colors';
import { describeFailedAction, getDeviceIcon } from '../devices';
import { capitalize } from '../text';
import { STATE_CHANGE_PHRASES } from './describeCause';

function describeUnsuccessfulCommand({ deviceName, details }) {
    return {
        title: describeFailedAction(deviceName, details.action),
        note: details.errorMessage ?? TIMEOUT_MESSAGE,
        icon: 'alert-circle-outline',
        color: COLORS.warning,
    };
}

export const DEVICE_EVENTS = {
    stateChanged: ({ deviceName, deviceType, details }, site) => ({
        title: `${deviceName} ${STATE_CHANGE_PHRASES[details.state]}`,
        shortTitle: capitalize(STATE_CHANGE_PHRASES[details.state]),
        note: details.faultType && `Reported as ${details.faultType}`,
        icon: getDeviceIcon(deviceType, details.state),
        color: resolveStateColor(details.state, site.invertColours),
    }),
    commandFailed: describeUnsuccessfulCommand,
    commandTimedOut: describeUnsuccessfulCommand,
    devicePaired: ({ deviceName }) => ({ title: `${deviceName} paired`, icon: 'link-variant' }),
    deviceDeleted: ({ deviceName }) => ({
        title: `${deviceName} deleted`,
        icon: 'link-variant-off',
    }),
};
