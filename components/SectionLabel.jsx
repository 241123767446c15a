import { StyleSheet } from 'react-native';
import { COLORS } from '../constants/colors';
import { GAP, SECTION_GAP } from '../constants/layout';
import StyledText from './StyledText';

/** `isFlush` drops the margins, for a parent that spaces its children with `gap`. */
export default function SectionLabel({ children, isFlush = false }) {
    return (
        <StyledText
            role="heading"
            variant="sectionLabel"
            color={COLORS.label}
            style={!isFlush && styles.margins}
        >
            {children}
        </StyledText>
    );
}

const styles = StyleSheet.create({
    margins: { marginTop: SECTION_GAP, marginBottom: GAP },
});
