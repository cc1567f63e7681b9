// The HTTP call that hands a gateway one text.

export const HTTP_GATEWAY_NEEDS = [
  'SMS_GATEWAY_URL',
  'SMS_GATEWAY_USER',
  'SMS_GATEWAY_PASSWORD',
  'SMS_WEBHOOK_SECRET',
];

// These come only once the connection is up, and so the gateway may have acted on the request.
const CUT_OFF = ['UND_ERR_SOCKET', 'ECONNRESET', 'EPIPE'];
const PROXY_TIMEOUT = 504;

/**
 * Resolves to what `outcomes` gives for the reply's status, or to 'unknown' if no reply came. It
 * throws for a gateway that cannot be reached, and for any other status, such as a wrong password's.
 */
export async function callGateway(url, request, outcomes) {
  let response;
  try {
    response = await fetch(url, { ...request, redirect: 'error' });
  } catch (error) {
    if (request.signal.aborted || CUT_OFF.includes(error.cause?.code)) return 'unknown';
    throw error;
  }
  await response.body?.cancel().catch(() => {});
  if (response.status === PROXY_TIMEOUT) return 'unknown';
  if (!outcomes[response.status]) throw new Error(`The gateway answered ${response.status}`);
  return outcomes[response.status];
}
