// Finds out whether the server can do its job, by trying: only a write shows a full disk.
import * as RequestCount from '../../models/RequestCount.js';
import * as Storage from '../../models/Storage.js';
import { Refusal } from '../../utils/errors.js';
import { minuteOf } from './requestRates.js';

// Anyone may ask, so a write that worked is not tried again for this long.
const WRITES_TRUSTED_MS = 5000;

async function probe({ log }, problem, attempt) {
  try {
    await attempt();
  } catch (error) {
    log.error({ err: error }, problem);
    throw new Refusal('unavailable', problem);
  }
}

async function probeWrites(context) {
  const { db, clock, photoStore } = context;
  await probe(context, 'The database cannot be written to', () =>
    RequestCount.add(db, [{ minute: minuteOf(clock.now()), key: 'health', count: 1 }]),
  );
  await probe(context, 'The photo store cannot be written to', () =>
    photoStore.put('health', Buffer.from('ok')),
  );
}

/** Refuses with `unavailable`, naming the part that is down. */
export async function requireHealthy(context) {
  await probe(context, 'The database does not answer', () => Storage.ping(context.db));
  const { serverState, clock } = context;
  if (clock.now() >= serverState.writesTrustedUntil) {
    serverState.writesTrustedUntil = clock.now() + WRITES_TRUSTED_MS;
    serverState.writeProbe = probeWrites(context);
    serverState.writeProbe.catch(() => (serverState.writesTrustedUntil = 0));
  }
  await serverState.writeProbe;
}
