// Turns a burst of signals into the fewest silent hints that tell each screen to reload.
import * as Routing from '../../models/Routing.js';
import { writeToStreams } from './delivery.js';

export const HINTED_TOPICS = ['listing', 'read', 'thread', 'members'];

const MAX_HINTS_PER_TOPIC = 5;
const STAFF = 'staff';

/** Whom a signal concerns: members and dealerships by their ids, and the staff. */
async function audiencesOf({ db }, { topic, listingId, memberId, dealershipId, hasEnded }) {
  if (topic === 'read') return [memberId];
  if (hasEnded) return [STAFF, ...(await Routing.listDealershipIds(db, listingId))];
  return [STAFF, dealershipId];
}

/** One hint for each listing or thread, or a single one that names none when there are many. */
function coalesce(signals) {
  const hintsOn = (topic, key) => {
    const subjects = [...new Set(signals.map((signal) => signal[key]).filter(Boolean))];
    if (subjects.length > MAX_HINTS_PER_TOPIC) return [{ topic }];
    return subjects.map((subject) => ({ topic, [key]: subject }));
  };
  const members = signals.some(({ topic }) => topic === 'members') ? [{ topic: 'members' }] : [];
  return [...hintsOn('listing', 'listingId'), ...hintsOn('thread', 'phone'), ...members];
}

export async function deliverHints(context, streams, signals) {
  const audiencesWith = ({ member }) => [member.id, member.dealershipId ?? STAFF];
  const byAudience = new Map(streams.flatMap(audiencesWith).map((audience) => [audience, []]));
  for (const signal of signals) {
    for (const audience of await audiencesOf(context, signal)) {
      byAudience.get(audience)?.push(signal);
    }
  }
  const signalsFor = (stream) => audiencesWith(stream).flatMap((each) => byAudience.get(each));
  const concerned = streams.filter((stream) => signalsFor(stream).length);
  await writeToStreams(context, concerned, (stream, badge) => {
    for (const hint of coalesce(signalsFor(stream))) stream.channel.hint(hint, badge);
  });
}
