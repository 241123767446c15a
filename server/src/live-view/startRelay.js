import { finished } from 'node:stream';
import { sumBy } from 'lodash-es';
import { createStreamError } from './errors.js';

// Both are shorter than the app's own timeout, so that the viewer learns the cause.
export const START_TIMEOUT_MS = 8000;
export const STALL_TIMEOUT_MS = 5000;
// Long enough for Reconnect to find the relay still running.
export const IDLE_TIMEOUT_MS = 5000;
export const MAX_VIEWER_COUNT = 20;
export const MAX_CACHE_BYTES = 4 * 1024 * 1024;
export const MAX_BACKLOG_BYTES = 2 * MAX_CACHE_BYTES;

/**
 * Shares one stream of fragments among viewers.
 * @param streamFragments Takes `{ signal, onFragment }`, and rejects when the stream ends.
 * @param onStop Called once, with the error if the relay failed.
 */
export function startRelay({ streamFragments, onStop }) {
    const controller = new AbortController();
    const viewers = new Set();
    // The fragments since the last keyframe, from which a new viewer starts at once.
    let cachedFragments = [];
    let idleTimer;
    let streamTimer = setTimeout(() => stop(createStreamError('noAnswer')), START_TIMEOUT_MS);

    function stop(error) {
        if (controller.signal.aborted) return;
        controller.abort();
        clearTimeout(streamTimer);
        clearTimeout(idleTimer);
        for (const { output, isStarted, reject } of viewers) {
            if (isStarted) output.end();
            else reject(error ?? createStreamError('interrupted'));
        }
        viewers.clear();
        onStop(error);
    }

    function startViewer(viewer) {
        if (cachedFragments.length === 0) return;
        const [{ initialization, mimeType }] = cachedFragments;
        viewer.isStarted = true;
        viewer.output.write(
            Buffer.concat([initialization, ...cachedFragments.map(({ data }) => data)]),
        );
        viewer.resolve(mimeType);
    }

    function cacheFragment(fragment) {
        if (fragment.isKeyframe) cachedFragments = [fragment];
        else if (cachedFragments.length > 0) cachedFragments.push(fragment);
        if (sumBy(cachedFragments, 'data.length') > MAX_CACHE_BYTES) cachedFragments = [];
    }

    function handleFragment(fragment) {
        if (controller.signal.aborted) return;
        clearTimeout(streamTimer);
        streamTimer = setTimeout(() => stop(createStreamError('noPicture')), STALL_TIMEOUT_MS);
        cacheFragment(fragment);
        for (const viewer of viewers) {
            if (!viewer.isStarted) startViewer(viewer);
            else if (viewer.output.writableLength > MAX_BACKLOG_BYTES) viewer.output.destroy();
            else viewer.output.write(fragment.data);
        }
    }

    function removeViewer(viewer) {
        if (!viewers.delete(viewer)) return;
        viewer.reject(createStreamError('interrupted'));
        if (viewers.size === 0) idleTimer = setTimeout(() => stop(), IDLE_TIMEOUT_MS);
    }

    /** Writes the video to `output` until it closes. Resolves to the MIME type at the first write. */
    function addViewer(output) {
        return new Promise((resolve, reject) => {
            if (viewers.size >= MAX_VIEWER_COUNT) throw createStreamError('viewerLimit');
            const viewer = { output, isStarted: false, resolve, reject };
            clearTimeout(idleTimer);
            viewers.add(viewer);
            finished(output, () => removeViewer(viewer));
            startViewer(viewer);
        });
    }

    streamFragments({ signal: controller.signal, onFragment: handleFragment }).catch(stop);
    return { addViewer, stop };
}
