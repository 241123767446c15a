import { execFileSync } from 'node:child_process';

/** Decodes `video`, and returns its streams as ffprobe describes them. */
export function probeVideo(video) {
    const commandLine = '-v error -count_frames -show_streams -of json pipe:0';
    return JSON.parse(execFileSync('ffprobe', commandLine.split(' '), { input: video })).streams;
}

/** Returns the command lines of the children of the process `pid`. */
export function listChildCommands(pid) {
    const processList = execFileSync('ps', ['-A', '-ww', '-o', 'ppid=,args='], {
        encoding: 'utf8',
    });
    return processList.split('\n').filter((line) => Number.parseInt(line, 10) === pid);
}
