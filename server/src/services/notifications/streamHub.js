// Serves all of a process's event streams from one loop, which signals and a poll both wake.
// The loop does one thing at a time, so nothing is lost or repeated between catch-up and live.
import { SECOND } from '@dealer-car-buying/rules/durations';
import * as Announcement from '../../models/Announcement.js';
import { Refusal } from '../../utils/errors.js';
import { inSlices } from '../../utils/inSlices.js';
import { createWakeLoop } from '../../utils/wakeLoop.js';
import { deliverAnnouncements, welcome } from './delivery.js';
import { HINTED_TOPICS, deliverHints } from './hints.js';
import { keepAllowed, listTakenOver, STREAMS_PER_SLICE } from './listeners.js';

export const MAX_STREAMS_PER_MEMBER = 25;

const POLL_EVERY = SECOND / 2;
const RECHECK_EVERY = 5 * SECOND;
const HEARTBEAT_EVERY = 20 * SECOND;
const GATHER_HINTS_FOR = SECOND / 5;
const ANNOUNCEMENTS_PER_BATCH = 10;
const JOINERS_PER_TURN = 50;

export function createStreamHub(context) {
  const streams = new Set();
  const countsByMember = new Map();
  const joiners = [];
  const signals = [];
  const doubted = new Set();
  let cursor = 0;
  let areHintsDue = false;
  let hintTimer = null;
  let isClosed = false;

  const liveStreams = () => [...streams].filter(({ isLive }) => isLive);

  async function deliverNews() {
    const last = await Announcement.lastSequence(context.db);
    while (cursor < last && liveStreams().length) {
      const through = Math.min(cursor + ANNOUNCEMENTS_PER_BATCH, last);
      await deliverAnnouncements(context, liveStreams(), { after: cursor, through });
      cursor = through;
    }
    cursor = last;
  }

  async function takeTurn() {
    // Taken before the cursor moves, so that it cannot be behind an id that a joiner has seen.
    const joining = joiners.splice(0, JOINERS_PER_TURN);
    try {
      const toRecheck = [...doubted];
      doubted.clear();
      await inSlices(toRecheck, STREAMS_PER_SLICE, (slice) => keepAllowed(context, slice));
      await deliverNews();
      await welcome(context, joining, cursor);
      for (const stream of joining) stream.isLive = true;
      if (areHintsDue) {
        areHintsDue = false;
        await deliverHints(context, liveStreams(), signals.splice(0));
      }
    } catch (error) {
      context.log.error({ err: error }, 'event streams could not be served');
      for (const { isLive, channel } of joining) if (!isLive) channel.end();
    }
    return joiners.length > 0;
  }

  const loop = createWakeLoop(takeTurn);

  function wake() {
    if (streams.size) loop.wake();
  }

  function recheck({ pushToken } = {}) {
    for (const stream of streams) {
      if (!pushToken || stream.pushToken === pushToken) doubted.add(stream);
    }
    wake();
  }

  function gatherHint(signal) {
    if (!streams.size) return;
    signals.push(signal);
    hintTimer ??= setTimeout(() => {
      hintTimer = null;
      areHintsDue = true;
      wake();
    }, GATHER_HINTS_FOR);
  }

  const timers = [
    setInterval(wake, POLL_EVERY),
    setInterval(recheck, RECHECK_EVERY),
    setInterval(() => liveStreams().forEach(({ channel }) => channel.beat()), HEARTBEAT_EVERY),
  ];
  const unsubscribers = [
    context.signals.on('announcement', wake),
    context.signals.on('access', recheck),
    ...HINTED_TOPICS.map((topic) => context.signals.on(topic, gatherHint)),
  ];

  return {
    /**
     * Serves a stream, `{ member, channel, pushToken?, lastId?, acknowledges }`, and resolves when
     * it has ended. The channel is one from `openEventChannel`.
     */
    async serve(stream) {
      if ((await listTakenOver(context, [stream])).length) {
        throw new Refusal('forbidden', 'This push token now belongs to another account');
      }
      if (isClosed) throw new Refusal('unavailable');
      const { id } = stream.member;
      const count = countsByMember.get(id) ?? 0;
      if (count >= MAX_STREAMS_PER_MEMBER) {
        const message = `An account can have at most ${MAX_STREAMS_PER_MEMBER} event streams open`;
        throw new Refusal('too_many_requests', message);
      }
      streams.add(stream);
      countsByMember.set(id, count + 1);
      joiners.push(stream);
      wake();
      await stream.channel.ended;
      streams.delete(stream);
      countsByMember.set(id, countsByMember.get(id) - 1);
    },

    /** Ends every stream and refuses new ones. */
    async close() {
      isClosed = true;
      [...timers, hintTimer].forEach(clearTimeout);
      unsubscribers.forEach((unsubscribe) => unsubscribe());
      for (const { channel } of streams) channel.end();
      await loop.stop();
    },
  };
}
