import { useCallback, useEffect, useRef, useState } from 'react';
import { useCreateLiveViewTokenMutation } from '../store/liveView/endpoints';
import { getErrorMessage } from '../utils/errors';

// The player reports several times a second while its frames advance.
export const STALL_WARNING_MS = 2000;
export const PICTURE_TIMEOUT_MS = 9000;

/**
 * One attempt to play the site's camera, which begins when the caller mounts.
 * `status` is `connecting`, `live` or `stalled`. A `failure` ends the attempt.
 */
export function usePlayback(siteId) {
    const [createToken, { data: playerLink, error }] = useCreateLiveViewTokenMutation();
    const [status, setStatus] = useState('connecting');
    const [isLandscape, setIsLandscape] = useState(true);
    const [playerFailure, setPlayerFailure] = useState(null);
    const timersRef = useRef([]);

    // The first failure is the cause, and any later one its consequence.
    const handleFailure = useCallback((failure) => {
        setPlayerFailure((firstFailure) => firstFailure ?? failure);
    }, []);

    useEffect(() => {
        createToken({ siteId });
        timersRef.current = [setTimeout(handleFailure, PICTURE_TIMEOUT_MS, { reason: 'timeout' })];
        return () => timersRef.current.forEach(clearTimeout);
    }, [createToken, handleFailure, siteId]);

    function handlePlaying(picture) {
        setStatus('live');
        setIsLandscape(picture.isLandscape);
        timersRef.current.forEach(clearTimeout);
        timersRef.current = [
            setTimeout(setStatus, STALL_WARNING_MS, 'stalled'),
            setTimeout(handleFailure, PICTURE_TIMEOUT_MS, { reason: 'frozen' }),
        ];
    }

    const failure = error ? { serverMessage: getErrorMessage(error) } : playerFailure;
    return { url: playerLink?.url, status, isLandscape, failure, handlePlaying, handleFailure };
}
