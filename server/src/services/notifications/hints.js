// Turns a burst of signals into the fewest silent hints that keep each screen current. A hint that
// says what changed costs the device no call.
import * as DealerListing from '../../models/DealerListing.js';
import * as Routing from '../../models/Routing.js';
import { writeToStreams } from './delivery.js';

const MAX_RELOADS_PER_TOPIC = 5;
const STAFF = 'staff';

/**
 * For each signal, the `[audience, hint]` pairs that it causes. An audience is a member's or a
 * dealership's id, or the staff. No rival is in the audience of a raise.
 */
const HINTS = {
  async listing({ db }, { listingId, dealershipId, isRaise, hasEnded, status }) {
    const reload = { topic: 'listing', listingId };
    if (!hasEnded)
      return [
        [STAFF, isRaise ? { ...reload, isRaise } : reload],
        [dealershipId, reload],
      ];
    const hint = status ? { ...reload, hasEnded, status } : reload;
    const routedIds = await Routing.listDealershipIds(db, listingId);
    return [[STAFF, reload], ...routedIds.map((id) => [id, hint])];
  },
  async quoteCount({ db }, { listingId }) {
    const counts = await DealerListing.listOtherQuoteCounts(db, listingId);
    return counts.map(({ dealershipId, otherQuoteCount }) => [
      dealershipId,
      { topic: 'quoteCount', listingId, otherQuoteCount },
    ]);
  },
  read: (_, { memberId, listingId, passed }) => [
    [memberId, { topic: 'listing', ...(listingId && { listingId, isRead: true, passed }) }],
  ],
  marks: (_, { dealershipId, listingId }) => [[dealershipId, { topic: 'listing', listingId }]],
  account: (_, { memberId }) => [[memberId, { topic: 'account' }]],
  thread: (_, { phone }) => [[STAFF, { topic: 'thread', phone }]],
  erasure: (_, { dealershipId = STAFF }) => [[dealershipId, { topic: 'erasure' }]],
  members: (_, { dealershipId }) => [STAFF, dealershipId].map((id) => [id, { topic: 'members' }]),
};

export const HINTED_TOPICS = Object.keys(HINTS);

/** The last of each set of equal items, in order. */
function withoutRepeats(items) {
  const byValue = new Map();
  for (const item of items) {
    const value = JSON.stringify(item);
    byValue.delete(value);
    byValue.set(value, item);
  }
  return [...byValue.values()];
}

const needsReload = ({ topic, isRead, isRaise, hasEnded }) =>
  topic !== 'quoteCount' && !isRead && !isRaise && !hasEnded;

/** Many reloads on one topic become a single one that names no listing or phone. */
function coalesce(hints) {
  if (hints.length === 1) return hints;
  const distinct = withoutRepeats(hints);
  const reloads = distinct.filter(needsReload);
  const isOneOfMany = (hint) =>
    needsReload(hint) &&
    reloads.filter(({ topic }) => topic === hint.topic).length > MAX_RELOADS_PER_TOPIC;
  return withoutRepeats(distinct.map((hint) => (isOneOfMany(hint) ? { topic: hint.topic } : hint)));
}

export async function deliverHints(context, streams, signals) {
  const audiencesWith = ({ member }) => [member.id, member.dealershipId ?? STAFF];
  const byAudience = new Map(streams.flatMap(audiencesWith).map((audience) => [audience, []]));
  for (const signal of withoutRepeats(signals)) {
    for (const [audience, hint] of await HINTS[signal.topic](context, signal)) {
      byAudience.get(audience)?.push(hint);
    }
  }
  const hintsFor = (stream) => audiencesWith(stream).flatMap((each) => byAudience.get(each));
  const concerned = streams.filter((stream) => hintsFor(stream).length);
  await writeToStreams(context, concerned, (slice, badges) => {
    for (const stream of slice) {
      const badge = badges.get(stream.member.id);
      for (const hint of coalesce(hintsFor(stream))) stream.channel.hint(hint, badge);
    }
  });
}
