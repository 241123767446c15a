import { StyleSheet, View } from 'react-native';
import { GAP } from '../constants/layout';
import SectionLabel from './SectionLabel';

/** The section header of a list. The first one sits directly under the screen's header. */
export default function ListSectionLabel({ isFirst, children }) {
    return (
        <View style={isFirst && styles.first}>
            <SectionLabel isFlush={isFirst}>{children}</SectionLabel>
        </View>
    );
}

const styles = StyleSheet.create({
    first: { marginTop: 4, marginBottom: GAP },
});
