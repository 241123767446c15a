import { DEVICE_TYPES } from '../../server/src/devices/deviceTypes';
import { RULE_OPTIONS_BY_DEVICE_TYPE } from '../../utils/rules';

test.each(Object.entries(DEVICE_TYPES))(
    "the options of a %s are the server's",
    (type, { states, actions }) => {
        const { triggerEvents, actions: offeredActions } = RULE_OPTIONS_BY_DEVICE_TYPE[type];

        expect(triggerEvents.filter((event) => event !== 'authorizedOpen')).toEqual(states);
        expect(offeredActions).toEqual(actions);
    },
);
