// The time of day, which waits out a jump. A clock that steps days ahead for a moment would
// otherwise expire every listing, code and sign-in for good.
import { MINUTE, SECOND } from '@dealer-car-buying/rules/durations';

const LARGEST_CORRECTION = 30 * SECOND;
const JUMP_BELIEVED_AFTER = 2 * MINUTE;

/** `wall` reads the machine's clock, and `elapsed` a timer that only ever runs steadily. */
export function createClock(log, wall = () => Date.now(), elapsed = () => performance.now()) {
  let offset = wall() - elapsed();
  let jumpedAt = null;

  return {
    now() {
      const [time, steady] = [wall(), elapsed()];
      const jump = time - steady - offset;
      if (Math.abs(jump) > LARGEST_CORRECTION) {
        if (jumpedAt === null) {
          jumpedAt = steady;
          log.warn(
            { seconds: Math.round(jump / SECOND) },
            'the clock jumped; waiting to see if it stays',
          );
        }
        if (steady - jumpedAt < JUMP_BELIEVED_AFTER) return Math.round(steady + offset);
      }
      jumpedAt = null;
      offset = time - steady;
      return time;
    },
  };
}
