// What this process has noticed about itself, and the warnings that staff get from it.
import { DAY } from '@dealer-car-buying/rules/durations';

// One or two failures are a passing outage, which the next run gets over.
const FAILURES_TO_WARN = 3;

export const createServerState = () => ({
  isReleased: false,
  writeProbe: null,
  writesTrustedUntil: 0,
  failuresByJob: new Map(),
  untrustedProxyAt: null,
});

export const listFailingJobs = ({ serverState }) =>
  [...serverState.failuresByJob]
    .filter(([, { count }]) => count >= FAILURES_TO_WARN)
    .map(([job]) => job);

const PROXY_WARNING =
  'Requests come through a proxy, but TRUST_PROXY is not set. All callers share its address, so ' +
  'one caller’s wrong passwords can lock others out. Whoever runs the server sets TRUST_PROXY.';

const hasUntrustedProxy = ({ serverState: { untrustedProxyAt }, clock }) =>
  untrustedProxyAt !== null && clock.now() - untrustedProxyAt < DAY;

export function noteUntrustedProxy(context) {
  if (!hasUntrustedProxy(context)) context.log.warn(PROXY_WARNING);
  context.serverState.untrustedProxyAt = context.clock.now();
}

/** Each is `{ kind, message }`, fit to show. */
export function listServerWarnings(context) {
  const warnings = listFailingJobs(context).map((job) => ({
    kind: 'job_failing',
    message: `The server keeps failing to ${job}. It goes on trying, and its log gives the reason.`,
  }));
  if (hasUntrustedProxy(context)) {
    warnings.push({ kind: 'untrusted_proxy', message: PROXY_WARNING });
  }
  return warnings;
}
