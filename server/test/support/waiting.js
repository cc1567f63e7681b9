// Waits for what another program does in its own time.
import { setTimeout as sleep } from 'node:timers/promises';

/** Repeats `check` until it stops throwing, for up to 30 s. */
export async function eventually(check) {
  const deadline = Date.now() + 30_000;
  for (;;) {
    try {
      return await check();
    } catch (error) {
      if (Date.now() > deadline) throw error;
      await sleep(50);
    }
  }
}

/** Resolves to the first truthy result of `look`. Unlike in `eventually`, an error ends the wait. */
export async function until(look, what) {
  for (let tries = 0; tries < 600; tries++) {
    const result = await look();
    if (result) return result;
    await sleep(100);
  }
  throw new Error(`Gave up waiting for ${what}`);
}
