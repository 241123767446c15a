import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import Mp4Frag from 'mp4frag';

// Redirects are logged at the `info` level.
const GLOBAL_ARGUMENTS = ['-hide_banner', '-nostdin', '-nostats', '-loglevel', 'info'];
const OUTPUT_ARGUMENTS = [
    ...['-map', '0:v:0', '-map_metadata', '-1', '-f', 'mp4'],
    ...['-movflags', 'empty_moov+default_base_moof+frag_keyframe'],
    ...['-frag_duration', '100000', '-flush_packets', '1', 'pipe:1'],
];

// ffmpeg prints the camera's password on failure, so stderr is classified and never logged.
const PATTERN_BY_REASON = {
    redirected: /Redirecting to/,
    unauthorized: /failed: 40[13]\b/,
    unknownPath: /failed: 4(00|04|54)\b/,
    noAnswer: /Connection (refused|timed out|reset)|No route to host|Network is unreachable/,
    incompatibleCodec: /Could not write header/,
};

/**
 * Runs ffmpeg until it exits or `signal` aborts, and resolves to the reason for the exit.
 * @param onFragment Receives `{ data, isKeyframe, initialization, mimeType }` about every 100 ms.
 */
export async function runFfmpeg({ input, codecArguments, signal, onFragment }) {
    const ffmpeg = spawn(
        'ffmpeg',
        [...GLOBAL_ARGUMENTS, ...input.inputArguments, ...codecArguments, ...OUTPUT_ARGUMENTS],
        // The rest of the environment holds secrets, and proxy settings that ffmpeg would obey.
        { env: { PATH: process.env.PATH }, signal, killSignal: 'SIGKILL' },
    );
    let exitReason;

    function killProcess(reason) {
        exitReason ??= reason;
        ffmpeg.stdout.destroy();
        ffmpeg.kill('SIGKILL');
    }

    // A redirect would bypass the destination check, and ffmpeg has no option to refuse one.
    createInterface({ input: ffmpeg.stderr }).on('line', (line) => {
        const reason = Object.keys(PATTERN_BY_REASON).find((key) =>
            PATTERN_BY_REASON[key].test(line),
        );
        if (reason) killProcess(reason);
    });

    const splitter = new Mp4Frag({ readableObjectMode: true });
    splitter.on('error', () => killProcess('noPicture'));
    splitter.on('data', ({ type, segment, keyframe }) => {
        if (type !== 'segment') return;
        const { initialization, mime } = splitter;
        onFragment({ data: segment, isKeyframe: keyframe, initialization, mimeType: mime });
    });
    ffmpeg.stdout.pipe(splitter);
    ffmpeg.stdin.on('error', () => killProcess('noPicture')).end(input.stdin);

    await once(ffmpeg, 'close');
    return exitReason ?? 'noPicture';
}
