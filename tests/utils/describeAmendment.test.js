import { describeAmendment } from '../../utils/describeAmendment';
import { buildNextEvent, buildSite } from '../support/records';

// The site's zone, Europe/London, is UTC in January.
const getInstant = (time) => `2027-01-14T${time}:00.000Z`;

const DISARM_EVENT = buildNextEvent(getInstant('07:00'), 'disarm');

test.each([
    ['armed', '08:30', 'disarm', 'Yard A stays armed 1 hour 30 minutes longer.'],
    ['disarmed', '07:30', 'disarm', 'Yard A will disarm 30 minutes later than usual.'],
    ['armed', '05:00', 'disarm', 'Yard A will disarm 2 hours earlier than usual.'],
    ['armed', '07:00', 'arm', 'Yard A will arm at 07:00 instead of disarming.'],
])(
    'on a site that is %s, a 07:00 disarm amended to %s %s is explained',
    (cctvState, time, action, expected) => {
        const site = buildSite({ cctvState, nextEvent: DISARM_EVENT });

        expect(describeAmendment(site, { at: getInstant(time), action })).toBe(expected);
    },
);
