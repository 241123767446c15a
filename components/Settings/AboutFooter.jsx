import Constants from 'expo-constants';
import { StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { SECTION_GAP } from '../../constants/layout';
import { useServices } from '../../hooks/useServices';
import StyledText from '../StyledText';

/** An entry point can add its own `SettingsFooter` through `services`. */
export default function AboutFooter() {
    const { SettingsFooter } = useServices();
    return (
        <View style={styles.footer}>
            <StyledText variant="caption" color={COLORS.label}>
                Palisade {Constants.expoConfig?.version}
            </StyledText>
            {SettingsFooter && <SettingsFooter />}
        </View>
    );
}

const styles = StyleSheet.create({
    footer: { alignItems: 'center', marginTop: SECTION_GAP + 8 },
});
