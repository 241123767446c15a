import { useEffect, useEffectEvent, useRef } from 'react';

const FRAME_STYLE = { position: 'absolute', width: '100%', height: '100%', border: 0 };

/** The dev server gives the page a `ReactNativeWebView` that posts to this window. */
export default function BrowserWebView({ source, onMessage }) {
    const frameRef = useRef(null);
    const handleMessage = useEffectEvent((event) => {
        if (event.source === frameRef.current?.contentWindow) onMessage({ nativeEvent: event });
    });

    useEffect(() => {
        const listener = (event) => handleMessage(event);
        window.addEventListener('message', listener);
        return () => window.removeEventListener('message', listener);
    }, []);

    return (
        <iframe
            ref={frameRef}
            title="Player"
            src={source.uri}
            allow="autoplay"
            style={FRAME_STYLE}
        />
    );
}
