// The HTTP call that hands a gateway one text.

const TIMEOUT_MS = 10_000;

/** `outcomes` maps statuses to 'sent' or 'failed'. Any other, such as a wrong password's, throws. */
export async function callGateway(url, request, outcomes) {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const response = await fetch(url, { ...request, signal, redirect: 'error' });
  await response.body?.cancel();
  if (!outcomes[response.status]) throw new Error(`The gateway answered ${response.status}`);
  return outcomes[response.status];
}
