// Stops a server cleanly when its process is told to end.

const GIVE_UP_MS = 25_000;

export function stopOnSignal(stop) {
  let stopping;
  async function stopAndExit() {
    // A database or gateway that hangs must not keep the process alive.
    setTimeout(() => process.exit(1), GIVE_UP_MS);
    await stop();
    process.exit(0);
  }
  // Under npm, Ctrl-C arrives twice: from the terminal and from npm.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => (stopping ??= stopAndExit()));
  }
}
