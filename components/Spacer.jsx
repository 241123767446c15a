import { StyleSheet, View } from 'react-native';

/** Pushes what follows to the bottom of a screen that is not full. */
export default function Spacer() {
    return <View style={styles.spacer} />;
}

const styles = StyleSheet.create({
    spacer: { flexGrow: 1 },
});
