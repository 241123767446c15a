import { useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { useIsOnScreen } from '../../hooks/useIsOnScreen';
import { reconnectRequested, selectIsOffline } from '../../store/connection/slice';
import { isLock } from '../../utils/devices';
import DeviceGrid from '../Control/DeviceGrid';
import Screen from '../Screen';
import ScrollContent from '../ScrollContent';
import PlaybackAttempt from './PlaybackAttempt';
import PlayerFrame from './PlayerFrame';
import StreamFailure from './StreamFailure';

/** The picture stays in view while the locks scroll, so that the gate is seen as it opens. */
export default function CameraScreen({ siteId, header }) {
    const dispatch = useDispatch();
    const isOffline = useSelector(selectIsOffline);
    const isOnScreen = useIsOnScreen();
    const [attemptIndex, setAttemptIndex] = useState(0);
    const [isFullScreen, setIsFullScreen] = useState(false);
    const isStreaming = isOnScreen && !isOffline;
    if (isFullScreen && !isStreaming) setIsFullScreen(false);

    return (
        <Screen header={!isFullScreen && header}>
            {isStreaming ? (
                <PlaybackAttempt
                    key={attemptIndex}
                    siteId={siteId}
                    isFullScreen={isFullScreen}
                    onFullScreenChange={setIsFullScreen}
                    onReconnect={() => setAttemptIndex(attemptIndex + 1)}
                />
            ) : (
                <PlayerFrame>
                    {isOffline && (
                        <StreamFailure
                            failure={{ reason: 'offline' }}
                            onReconnect={() => dispatch(reconnectRequested())}
                        />
                    )}
                </PlayerFrame>
            )}
            {!isFullScreen && (
                <ScrollContent>
                    <DeviceGrid siteId={siteId} title="Locks" isIncluded={isLock} />
                </ScrollContent>
            )}
        </Screen>
    );
}
