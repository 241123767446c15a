import { once } from 'node:events';
import { get } from 'node:http';
import { json } from 'node:stream/consumers';
import Mp4Frag from 'mp4frag';
import { waitUntil } from './waitUntil.js';

/** Requests the stream that the page at `playerUrl` plays. A refusal has an `errorMessage`. */
export async function openVideoStream(playerUrl) {
    const request = get(playerUrl.replace('/live-view?', '/live-view/stream?'));
    const [response] = await once(request, 'response');
    const stream = { status: response.statusCode, close: () => request.destroy() };
    if (stream.status !== 200) return { ...stream, errorMessage: (await json(response)).message };

    // The initialization segment, then each fragment.
    const segments = [];
    response.pipe(new Mp4Frag()).on('data', (segment) => segments.push(segment));

    return {
        ...stream,
        mimeType: response.headers['content-type'],
        countFragments: () => Math.max(segments.length - 1, 0),
        hasEnded: () => response.destroyed,
        /** Waits for `count` more fragments, and returns all the video so far. */
        async waitForFragments(count) {
            const expectedLength = Math.max(segments.length, 1) + count;
            await waitUntil(() => segments.length >= expectedLength);
            return Buffer.concat(segments);
        },
    };
}
