import { readFile } from 'node:fs/promises';
import { createRtspInput } from '../../src/live-view/createRtspInput.js';

/** It is never resolved, and `.invalid` names cannot exist. */
export const TEST_PICTURE_URL = 'rtsp://test-picture.invalid/gate';

// Rendered from gate.svg, since most ffmpeg builds cannot read SVG.
const IMAGE_URL = new URL('gate.png', import.meta.url);

// Pans across the image from stdin, in real time.
const FILTERS = [
    "movie='pipe\\:0':f=png_pipe",
    'loop=loop=-1:size=1',
    'setpts=N/25/TB',
    "crop=960:540:x='40+40*sin(t/2)'",
    'realtime',
];

/** Gives the relay a generated picture for `TEST_PICTURE_URL`, and the real camera otherwise. */
export async function createDevCameraInput(settings, site) {
    if (site.rtspUrl !== TEST_PICTURE_URL) return createRtspInput(settings, site);
    return {
        inputArguments: ['-probesize', '32', '-f', 'lavfi', '-i', FILTERS.join(',')],
        stdin: await readFile(IMAGE_URL),
    };
}
