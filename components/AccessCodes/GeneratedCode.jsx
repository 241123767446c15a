import { setStringAsync } from 'expo-clipboard';
import { useState } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useDispatch } from 'react-redux';
import { COLORS } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { useIsCompact } from '../../hooks/useIsCompact';
import { useNow } from '../../hooks/useNow';
import { useServices } from '../../hooks/useServices';
import { errorToastShown } from '../../store/toast/slice';
import { formatPeriod, formatShareText } from '../../utils/accessCodes';
import { getTintedSurface } from '../../utils/colors';
import Button from '../Button';
import Card from '../Card';
import InlineMessage from '../InlineMessage';
import StyledText from '../StyledText';

// Shown during the closing animation, when the code has already been cleared.
const MASKED_CODE = '••••••••';

export default function GeneratedCode({ site, accessCode, onExport }) {
    const dispatch = useDispatch();
    const { shareText } = useServices();
    const now = useNow();
    const isCompact = useIsCompact();
    const [isCopied, setIsCopied] = useState(false);
    const code = accessCode.code ?? MASKED_CODE;

    const handleError = (error) => dispatch(errorToastShown(error));

    // The button confirms the copy, because a toast would cover Share.
    function handleCopied() {
        setIsCopied(true);
        AccessibilityInfo.announceForAccessibility('Code copied');
        onExport();
    }

    const handleCopy = () => setStringAsync(code).then(handleCopied, handleError);
    const handleShare = () =>
        shareText(formatShareText(accessCode, site, now)).then(onExport, handleError);

    return (
        <>
            <Card style={styles.card}>
                <StyledText
                    variant={isCompact ? 'headline' : 'display'}
                    aria-label={`Code ${[...code].join(' ')}`}
                    isTabular
                    numberOfLines={1}
                    adjustsFontSizeToFit
                    style={styles.code}
                >
                    {code.slice(0, 4)} {code.slice(4)}
                </StyledText>
                <StyledText variant="caption" color={COLORS.secondaryText} isCentered>
                    {formatPeriod(accessCode, site.timeZone, now)}
                </StyledText>
            </Card>
            <InlineMessage icon="eye-off">
                You won’t see this code again after closing.
            </InlineMessage>
            <View style={styles.buttons}>
                <Button
                    label={isCopied ? 'Copied' : 'Copy'}
                    icon={isCopied ? 'check' : 'copy'}
                    variant="secondary"
                    onPress={handleCopy}
                    style={styles.button}
                />
                <Button label="Share" icon="share" onPress={handleShare} style={styles.button} />
            </View>
        </>
    );
}

const styles = StyleSheet.create({
    card: { ...getTintedSurface(COLORS.action), alignItems: 'center', gap: 6, paddingVertical: 26 },
    code: { letterSpacing: 3 },
    buttons: { flexDirection: 'row', gap: GAP, marginTop: 6 },
    button: { flex: 1, paddingHorizontal: 12 },
});
