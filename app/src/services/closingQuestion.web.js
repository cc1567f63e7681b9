// Has the browser ask before the page is reloaded or closed.
const ask = (event) => event.preventDefault();

export function askBeforeClosing(isNeeded) {
  if (isNeeded) window.addEventListener('beforeunload', ask);
  else window.removeEventListener('beforeunload', ask);
}
