// The words for each entry of a listing's timeline, on screen and on paper.
import { ATTENTION_LABELS } from '@dealer-car-buying/rules/attention';
import { PROBLEM_REASONS } from '@dealer-car-buying/rules/dealerRequests';
import { formatCount, formatDollars } from '@dealer-car-buying/rules/formats';

const KINDS = {
  created: { label: 'Created', tone: 'grey' },
  edited: { label: 'Edited', tone: 'grey' },
  seller_edited: { label: 'Seller edited', tone: 'grey' },
  photo_added: { label: 'Photos added', tone: 'grey' },
  photo_removed: { label: 'Photos deleted', tone: 'grey' },
  verified: { label: 'Verified', tone: 'amber' },
  verification_kept: { label: 'Verification kept', tone: 'amber' },
  published: { label: 'Published', tone: 'blue' },
  quoted: { label: 'Quoted', tone: 'blue' },
  raised: { label: 'Raised', tone: 'blue' },
  withdrawal_asked: { label: 'Asked to withdraw', tone: 'amber' },
  quote_withdrawn: { label: 'Quote withdrawn', tone: 'red' },
  choice_received: { label: 'Seller chose', tone: 'green' },
  choice_dismissed: { label: 'Choice dismissed', tone: 'grey' },
  acceptance_refused: { label: 'Offer not standing', tone: 'red' },
  accepted: { label: 'Accepted', tone: 'green' },
  dealer_reminded: { label: 'Dealer reminded', tone: 'grey' },
  problem_reported: { label: 'Problem reported', tone: 'amber' },
  request_resolved: { label: 'Dealer answered', tone: 'grey' },
  completed: { label: 'Completed', tone: 'green' },
  fell_through: { label: 'Fell through', tone: 'red' },
  expired: { label: 'Expired', tone: 'grey' },
  withdrawn: { label: 'Withdrawn', tone: 'red' },
  relisted: { label: 'Relisted', tone: 'blue' },
  set_aside: { label: 'Set aside', tone: 'grey' },
  note_added: { label: 'Internal note', tone: 'grey' },
};

export const pillOfEntry = ({ kind }) => KINDS[kind] ?? { label: kind.replaceAll('_', ' ') };

/** An entry from before reach was counted knows only how many dealerships matched. */
const describeSending = ({ canSeeCount, routedCount }) =>
  canSeeCount === undefined || canSeeCount === null
    ? `Matched ${formatCount(routedCount, 'dealership')}`
    : `${formatCount(canSeeCount, 'dealership')} could see it`;

function describeReason({ kind, reason }) {
  if (kind === 'problem_reported') return PROBLEM_REASONS[reason] ?? reason;
  return `${kind === 'request_resolved' ? 'Answer' : 'Reason'}: ${reason}`;
}

/** The entry's sentences, beyond its dealership, offer and changed fields. */
export function notesOfEntry(entry) {
  const { kind, photoCount, byText, amount, attention, toCorrect, reason, note } = entry;
  return [
    photoCount && formatCount(photoCount, 'photo'),
    kind === 'published' && describeSending(entry),
    kind === 'accepted' && (byText ? 'Chosen by the seller’s text' : 'No text chose this offer'),
    kind === 'withdrawal_asked' && `Their quote of ${formatDollars(amount)}`,
    toCorrect && 'To be corrected and relisted',
    ATTENTION_LABELS[attention],
    reason && describeReason(entry),
    note,
  ].filter(Boolean);
}
