// Preloaded into the companion: SIGUSR2 prints what cannot be read from outside the process.
const { isMainThread } = process.getBuiltinModule('node:worker_threads');

if (isMainThread) {
  process.on('SIGUSR2', () => {
    // Buffers are freed in the background, and the second collection waits for that.
    globalThis.gc();
    globalThis.gc();
    const report = { ...process.memoryUsage(), types: process.getActiveResourcesInfo() };
    process.stdout.write(`Resources: ${JSON.stringify(report)}\n`);
  });
}
