import { StyleSheet } from 'react-native';
import { COLORS } from '../../constants/colors';
import { useServices } from '../../hooks/useServices';

// An origin outside this list would open in the browser, so `isPlayerPage` does the refusing.
const ORIGIN_WHITELIST = ['*'];

/** Shows the server's player page at `url`, and no other page. */
export default function PlayerWebView({ url, onPlaying, onFailure }) {
    const { WebView } = useServices();
    const isPlayerPage = (request) => request.url === url;
    const handlePageError = () => onFailure({ reason: 'pageError' });
    const handleCrash = () => onFailure({ reason: 'interrupted' });

    function handleMessage({ nativeEvent }) {
        const { type, ...details } = JSON.parse(nativeEvent.data);
        if (type === 'playing') onPlaying(details);
        if (type === 'failed') onFailure(details);
    }

    return (
        <WebView
            source={{ uri: url }}
            originWhitelist={ORIGIN_WHITELIST}
            onShouldStartLoadWithRequest={isPlayerPage}
            allowsInlineMediaPlayback
            mediaPlaybackRequiresUserAction={false}
            allowsPictureInPictureMediaPlayback={false}
            allowsLinkPreview={false}
            scrollEnabled={false}
            setBuiltInZoomControls={false}
            onMessage={handleMessage}
            onError={handlePageError}
            onHttpError={handlePageError}
            onContentProcessDidTerminate={handleCrash}
            onRenderProcessGone={handleCrash}
            style={styles.webView}
        />
    );
}

const styles = StyleSheet.create({
    webView: { backgroundColor: COLORS.video },
});
