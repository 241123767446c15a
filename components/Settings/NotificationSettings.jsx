import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { ALERT_CATEGORIES, MAIN_ALERT_TYPES } from '../../constants/alerts';
import { COLORS } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { useGetPreferencesQuery } from '../../store/alerts/endpoints';
import { selectIsPermissionDenied } from '../../store/alerts/slice';
import InlineMessage from '../InlineMessage';
import QueryContent from '../QueryContent';
import RowGroup from '../RowGroup';
import SectionLabel from '../SectionLabel';
import AlertCategoryRow from './AlertCategoryRow';
import PermissionNotice from './PermissionNotice';
import PreferenceRow from './PreferenceRow';

function renderSwitches(preferences) {
    return (
        <>
            <RowGroup>
                {MAIN_ALERT_TYPES.map((type) => (
                    <PreferenceRow key={type} name={type} preferences={preferences} />
                ))}
                {ALERT_CATEGORIES.map((category) => (
                    <AlertCategoryRow
                        key={category.label}
                        category={category}
                        preferences={preferences}
                    />
                ))}
            </RowGroup>
            <RowGroup>
                <PreferenceRow name="emailCopies" preferences={preferences} />
            </RowGroup>
            <InlineMessage icon="info" color={preferences.emailCopies ? undefined : COLORS.warning}>
                {preferences.emailCopies
                    ? 'E-mail is how alerts reach you while Palisade is closed or in the background.'
                    : 'Without e-mail, alerts will not reach you while Palisade is closed or in the background.'}
            </InlineMessage>
        </>
    );
}

export default function NotificationSettings() {
    const query = useGetPreferencesQuery();
    const isPermissionDenied = useSelector(selectIsPermissionDenied);

    return (
        <>
            <SectionLabel>Notifications</SectionLabel>
            <View style={styles.section}>
                {isPermissionDenied && <PermissionNotice />}
                <QueryContent query={query} subject="your choices">
                    {renderSwitches}
                </QueryContent>
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    section: { gap: GAP },
});
