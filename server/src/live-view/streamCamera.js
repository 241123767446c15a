import { createStreamError } from './errors.js';
import { runFfmpeg } from './runFfmpeg.js';

// The `avc1` tag makes the muxer refuse every codec but H.264.
const COPY_ARGUMENTS = ['-c:v', 'copy', '-tag:v', 'avc1'];

const TRANSCODE_FILTERS = [
    // Frames before the first keyframe decode to grey.
    "select='key+selected_n'",
    'fps=15',
    "scale='trunc(min(1280,iw)/2)*2':-2",
    'format=yuv420p',
];
const TRANSCODE_ARGUMENTS = [
    ...['-vf', TRANSCODE_FILTERS.join(','), '-c:v', 'libx264', '-preset', 'veryfast'],
    ...['-tune', 'zerolatency', '-g', '30', '-maxrate', '2M', '-bufsize', '2M'],
];

/**
 * Passes the camera of `site` to `onFragment` as H.264 in fragmented MP4. It never resolves: it
 * rejects with the reason why the stream ended.
 */
export async function streamCamera(context, site, { signal, onFragment }) {
    const input = await context.createCameraInput(context.settings, site);

    async function runWithCodec(codecArguments) {
        signal.throwIfAborted();
        try {
            return await runFfmpeg({ input, codecArguments, signal, onFragment });
        } catch (error) {
            if (error.code !== 'ENOENT') throw error;
            context.logger.error('Live view needs the ffmpeg executable, which is not on PATH');
            return 'missingFfmpeg';
        }
    }

    let reason = await runWithCodec(COPY_ARGUMENTS);
    if (reason === 'incompatibleCodec') reason = await runWithCodec(TRANSCODE_ARGUMENTS);
    throw createStreamError(reason === 'incompatibleCodec' ? 'noPicture' : reason);
}
