import { ScrollView, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { COLORS } from '../constants/colors';
import { GAP, GUTTER, RADII } from '../constants/layout';
import Button from './Button';
import Overlay from './Overlay';
import StyledText from './StyledText';

function DialogPanel({
    progress,
    title,
    message,
    confirmLabel,
    cancelLabel = 'Cancel',
    isDestructive = false,
    isLoading = false,
    onConfirm,
    onClose,
}) {
    const { top, bottom } = useSafeAreaInsets();
    const fadeStyle = useAnimatedStyle(() => ({
        opacity: progress.get(),
        transform: [{ scale: 0.94 + progress.get() * 0.06 }],
    }));
    return (
        <View style={[styles.container, { marginTop: top, marginBottom: bottom }]}>
            <Animated.View
                role="alertdialog"
                aria-label={title}
                onAccessibilityEscape={onClose}
                style={[styles.panel, fadeStyle]}
            >
                <ScrollView alwaysBounceVertical={false} contentContainerStyle={styles.text}>
                    <StyledText role="heading" variant="title">
                        {title}
                    </StyledText>
                    <StyledText color={COLORS.secondaryText}>{message}</StyledText>
                </ScrollView>
                <Button
                    label={confirmLabel}
                    variant={isDestructive ? 'destructive' : 'primary'}
                    isLoading={isLoading}
                    onPress={onConfirm}
                />
                <Button label={cancelLabel} variant="secondary" onPress={onClose} />
            </Animated.View>
        </View>
    );
}

/** The `title` names the thing, and the `message` the consequence. */
export default function ConfirmDialog({ visible, ...panelProps }) {
    const renderPanel = (progress) => <DialogPanel progress={progress} {...panelProps} />;
    return <Overlay visible={visible} onClose={panelProps.onClose} renderContent={renderPanel} />;
}

const styles = StyleSheet.create({
    container: {
        flex: 1,
        alignItems: 'center',
        justifyContent: 'center',
        padding: GUTTER,
        pointerEvents: 'box-none',
    },
    panel: {
        width: '100%',
        maxWidth: 330,
        flexShrink: 1,
        gap: GAP,
        padding: 22,
        borderRadius: RADII.sheet,
        borderWidth: 1,
        borderColor: COLORS.border,
        backgroundColor: COLORS.raised,
    },
    text: { gap: GAP, paddingBottom: GAP },
});
