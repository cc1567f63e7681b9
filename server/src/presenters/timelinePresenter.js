// A listing's history for staff: its events and its quotes' revisions, oldest first.
import { pick } from '../utils/pick.js';
import { toIso } from './common.js';

const ENTRY_FIELDS = [
  'id',
  'kind',
  'actorName',
  'dealershipName',
  'dealershipStatus',
  'amount',
  'previousAmount',
  'offerNumber',
  'reason',
  'byText',
  'routedCount',
  'canSeeCount',
  'toCorrect',
  'attention',
  'note',
  'changes',
];

function revisionEntries(quotes, revisions) {
  const quotesById = new Map(quotes.map((quote) => [quote.id, quote]));
  return revisions.map((revision, index) => {
    const previous = revisions[index - 1];
    const isRaise = previous?.offerNumber === revision.offerNumber;
    return {
      ...quotesById.get(revision.quoteId),
      ...revision,
      kind: isRaise ? 'raised' : 'quoted',
      actorName: revision.memberName,
      previousAmount: isRaise ? previous.amount : undefined,
    };
  });
}

// Ids rise with time too, which orders entries of the same millisecond.
const byTime = (a, b) => a.at - b.at || (a.id < b.id ? -1 : 1);

export const presentTimeline = ({ events, quotes, revisions }) =>
  [...events, ...revisionEntries(quotes, revisions)]
    .sort(byTime)
    .map((entry) => ({ ...pick(entry, ENTRY_FIELDS), at: toIso(entry.at) }));
