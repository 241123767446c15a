import { describeEvent } from '../../utils/events/describeEvent';
import { buildDevice, buildEvent, buildSite } from '../support/records';

const site = buildSite();

test.each([
    ['memberAdded', { memberName: 'Tom', level: 'manager' }, { title: 'Tom joined as Manager' }],
    [
        'memberChanged',
        { memberName: 'Tom', level: 'user', canArm: false, lockCount: 0 },
        { title: 'Access changed for Tom', note: 'User · view only' },
    ],
    ['memberRemoved', { memberName: 'Tom' }, { title: 'Tom removed' }],
    ['invitationSent', { level: 'user' }, { title: 'User invitation sent' }],
    ['invitationCancelled', { level: 'admin' }, { title: 'Admin invitation cancelled' }],
])('the feed describes %s', (kind, details, expectedDescription) => {
    const event = buildEvent(buildDevice(site), { kind, details });

    expect(describeEvent(event, site)).toMatchObject(expectedDescription);
});
