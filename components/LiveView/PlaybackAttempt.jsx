import { useEffect } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { COLORS } from '../../constants/colors';
import { GAP } from '../../constants/layout';
import { usePlayback } from '../../hooks/usePlayback';
import StyledText from '../StyledText';
import PlayerBar from './PlayerBar';
import PlayerFrame from './PlayerFrame';
import PlayerWebView from './PlayerWebView';
import StreamFailure from './StreamFailure';

function PictureCover({ isStalled }) {
    return (
        <View style={[styles.cover, isStalled && styles.translucent]}>
            <ActivityIndicator size="large" color={COLORS.actionText} aria-hidden />
            <StyledText variant="caption">Waiting for the picture</StyledText>
        </View>
    );
}

/** One attempt to play the camera. A new `key` starts another. */
export default function PlaybackAttempt({ siteId, isFullScreen, onFullScreenChange, onReconnect }) {
    const { url, status, isLandscape, failure, handlePlaying, handleFailure } = usePlayback(siteId);
    const hasFailed = Boolean(failure);

    useEffect(() => {
        if (hasFailed) onFullScreenChange(false);
    }, [hasFailed, onFullScreenChange]);

    if (hasFailed) {
        return (
            <PlayerFrame>
                <StreamFailure failure={failure} onReconnect={onReconnect} />
            </PlayerFrame>
        );
    }
    return (
        <PlayerFrame
            isFullScreen={isFullScreen}
            isLandscape={isLandscape}
            onExitFullScreen={() => onFullScreenChange(false)}
        >
            <View style={StyleSheet.absoluteFill}>
                <View style={styles.picture}>
                    {url && (
                        <PlayerWebView
                            url={url}
                            onPlaying={handlePlaying}
                            onFailure={handleFailure}
                        />
                    )}
                    {status !== 'live' && <PictureCover isStalled={status === 'stalled'} />}
                </View>
                <PlayerBar
                    status={status}
                    isFullScreen={isFullScreen}
                    onReconnect={onReconnect}
                    onToggleFullScreen={() => onFullScreenChange(!isFullScreen)}
                />
            </View>
        </PlayerFrame>
    );
}

const styles = StyleSheet.create({
    picture: { flex: 1, pointerEvents: 'none' },
    cover: {
        ...StyleSheet.absoluteFill,
        alignItems: 'center',
        justifyContent: 'center',
        gap: GAP,
        backgroundColor: COLORS.video,
    },
    translucent: { backgroundColor: COLORS.backdrop },
});
