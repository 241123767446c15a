import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { listOverrides } from '../../utils/schedule';
import { joinParts } from '../../utils/text';
import { formatForeignTimeZone } from '../../utils/time';
import InlineMessage from '../InlineMessage';
import Sheet from '../Sheet';
import TextButton from '../TextButton';
import AmendForm from './AmendForm';
import OverrideLine from './OverrideLine';
import SkipButton from './SkipButton';

export default function AmendSheet({ visible, site, onClose }) {
    const { nextEvent, timeZone } = site;
    const overrides = listOverrides(site);
    const subtitle = joinParts(
        'This occurrence only',
        nextEvent && formatForeignTimeZone(nextEvent.at, timeZone),
    );

    function handleOpenSchedule() {
        onClose();
        router.push(`/sites/${site.id}/schedule`);
    }

    return (
        <Sheet visible={visible} title="Amend next event" subtitle={subtitle} onClose={onClose}>
            {nextEvent ? (
                // The key discards a draft, and an open confirmation, when the next event changes.
                <View key={JSON.stringify(nextEvent)} style={styles.form}>
                    <AmendForm site={site} onClose={onClose} />
                    <SkipButton site={site} onSkipped={onClose} />
                </View>
            ) : (
                <InlineMessage icon="clock">No scheduled events</InlineMessage>
            )}
            <View>
                {overrides.map((override) => (
                    <OverrideLine key={override.id} site={site} override={override} />
                ))}
                <TextButton
                    label="See the weekly schedule"
                    onPress={handleOpenSchedule}
                    style={styles.scheduleButton}
                />
            </View>
        </Sheet>
    );
}

const styles = StyleSheet.create({
    form: { gap: 12 },
    scheduleButton: { alignSelf: 'center' },
});
