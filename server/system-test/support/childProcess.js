import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { waitUntil } from '../../test/support/waitUntil.js';

const OUTPUT_TIMEOUT_MS = 60_000;

const runningChildren = new Set();
process.once('exit', () => runningChildren.forEach((child) => child.kill('SIGKILL')));

/** Starts a program and collects the lines of its stdout and stderr. */
export async function startChildProcess(command, commandArguments, options) {
    const child = spawn(command, commandArguments, options);
    await once(child, 'spawn');
    const lines = [];
    for (const input of [child.stdout, child.stderr]) {
        createInterface({ input }).on('line', (line) => lines.push(line));
    }

    runningChildren.add(child);
    const isRunning = () => runningChildren.has(child);
    const exitCode = once(child, 'close').then(([code]) => {
        runningChildren.delete(child);
        return code;
    });

    function waitForLine(text) {
        const findLine = () => {
            const line = lines.find((candidate) => candidate.includes(text));
            if (line || isRunning()) return line;
            throw new Error(`${command} exited before printing "${text}":\n${lines.join('\n')}`);
        };
        return waitUntil(findLine, { timeoutMs: OUTPUT_TIMEOUT_MS });
    }

    return {
        pid: child.pid,
        lines,
        waitForLine,
        waitForExitCode: () => exitCode,
        isRunning,
        sendSignal: (signal) => child.kill(signal),
        /** Ends the process with SIGKILL. */
        async stop() {
            child.kill('SIGKILL');
            await exitCode;
        },
    };
}
