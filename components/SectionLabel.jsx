import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { GAP, SECTION_GAP } from '../constants/layout';
import AppText from './AppText';

/** `isFlush` drops the margins, for a parent that spaces its children with `gap`. */
export default function SectionLabel({ children, isFlush = false }) {
    return (
        <AppText
            role="heading"
            variant="sectionLabel"
            color={COLORS.label}
            style={!isFlush && styles.margins}
        >
            {children}
        </AppText>
    );
}

const styles = StyleSheet.create({
    margins: { marginTop: SECTION_GAP, marginBottom: GAP },
});
