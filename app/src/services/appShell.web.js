// Lets the web app open without its server. Browsers allow this over HTTPS and on localhost only.
export function keepAppShell() {
  window.navigator.serviceWorker?.register('/app/serviceWorker.js').catch(() => {});
}
