/** Runs `runTask(context)` repeatedly, with `intervalMs` between runs, which never overlap. */
export function startPolling(context, runTask, intervalMs) {
    let isStopped = false;
    let timer;
    let currentRun;

    async function runAndReschedule() {
        try {
            await runTask(context);
        } catch (error) {
            context.logger.error({ err: error }, `${runTask.name} failed`);
        }
        if (!isStopped) timer = setTimeout(startRun, intervalMs);
    }

    function startRun() {
        currentRun = runAndReschedule();
    }

    startRun();
    return {
        async stop() {
            isStopped = true;
            clearTimeout(timer);
            await currentRun;
        },
    };
}
