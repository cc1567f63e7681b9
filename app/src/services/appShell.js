// A phone's app is installed, so it already opens without the server.
export function keepAppShell() {}
