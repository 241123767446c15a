import { COLORS } from '../../constants/colors';
import { ACCESS_CODE_EVENTS } from './accessCodeEvents';
import { describeCause } from './describeCause';
import { DEVICE_EVENTS } from './deviceEvents';
import { MEMBER_EVENTS } from './memberEvents';
import { PROBLEM_EVENTS } from './problemEvents';
import { RULE_EVENTS } from './ruleEvents';
import { SCHEDULE_EVENTS } from './scheduleEvents';

const DESCRIBER_BY_KIND = {
    ...DEVICE_EVENTS,
    ...ACCESS_CODE_EVENTS,
    ...SCHEDULE_EVENTS,
    ...RULE_EVENTS,
    ...MEMBER_EVENTS,
    ...PROBLEM_EVENTS,
};

/**
 * Returns `{ title, shortTitle?, cause, note, icon, color }`, where `shortTitle` omits the device's
 * name. A kind from a newer server gets the defaults.
 * @param {import('../../services/apiSchema').components['schemas']['Event']} event
 */
export function describeEvent(event, site) {
    return {
        title: event.deviceName ?? site.name,
        cause: describeCause(event),
        icon: 'information-outline',
        color: COLORS.actionText,
        ...DESCRIBER_BY_KIND[event.kind]?.(event, site),
    };
}
