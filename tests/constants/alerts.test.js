import { ALERT_CATEGORIES, MAIN_ALERT_TYPES } from '../../constants/alerts';
import { PREFERENCE_NAMES } from '../support/alertRecords';

test('every preference of the server has one switch', () => {
    const names = [
        ...MAIN_ALERT_TYPES,
        ...ALERT_CATEGORIES.flatMap(({ types }) => types),
        'emailCopies',
    ];

    expect(names.sort()).toEqual([...PREFERENCE_NAMES].sort());
});
