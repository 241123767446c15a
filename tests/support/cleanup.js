const cleanupCallbacks = [];

/** Registers `callback` to run after the current test, newest first. */
export function addCleanupCallback(callback) {
    cleanupCallbacks.unshift(callback);
}

export async function runCleanupCallbacks() {
    for (const callback of cleanupCallbacks.splice(0)) await callback();
}
