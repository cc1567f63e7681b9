// Finds out whether the server can do its job, by trying: only a write shows a full disk.
import * as RequestCount from '../../models/RequestCount.js';
import * as Storage from '../../models/Storage.js';
import { Refusal } from '../../utils/errors.js';
import { minuteOf } from './requestRates.js';

// Anyone may ask, so a write that worked stands for this long.
const WRITES_TRUSTED_MS = 5000;
const lastWrites = new WeakMap();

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
  const now = context.clock.now();
  if (!(lastWrites.get(context)?.until > now)) {
    const outcome = probeWrites(context);
    lastWrites.set(context, { outcome, until: now + WRITES_TRUSTED_MS });
    outcome.catch(() => lastWrites.delete(context));
  }
  await lastWrites.get(context).outcome;
}
