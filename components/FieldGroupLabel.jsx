import { StyleSheet, View } from 'react-native';
import SectionLabel from './SectionLabel';

/** A section label in a form, closer to the fields below it than to those above. */
export default function FieldGroupLabel({ children }) {
    return (
        <View style={styles.label}>
            <SectionLabel isFlush>{children}</SectionLabel>
        </View>
    );
}

const styles = StyleSheet.create({
    label: { marginTop: 6, marginBottom: -4 },
});
