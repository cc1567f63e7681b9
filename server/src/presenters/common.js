// Pieces that every audience's replies share.
import { pick } from '../utils/pick.js';
import { encodeCursor } from '../utils/schemas.js';

export const toIso = (time) => (time ? new Date(time).toISOString() : null);

const toFlag = (stored) => (stored === null ? null : Boolean(stored));

/** What the seller said of a listing's condition. Null means that they have not said. */
export const presentCondition = ({ financeOwing, writtenOff, sellerConditionWords }) => ({
  financeOwing: toFlag(financeOwing),
  writtenOff: toFlag(writtenOff),
  sellerConditionWords,
});

export const presentPage = ({ rows, next }, presentRow) => ({
  items: rows.map((row) => presentRow(row)),
  nextCursor: next && encodeCursor(next),
});

export function presentPhoto({ id, listingId, width, height }, size = 'large') {
  const path = `/listings/${listingId}/photos/${id}`;
  return { id, width, height, url: `${path}/${size}`, cardUrl: `${path}/card` };
}

/** A list's `photos`: the first one, in the card's size. */
export const presentFirstPhoto = ({
  id: listingId,
  photoId: id,
  photoWidth: width,
  photoHeight: height,
}) => (id ? [presentPhoto({ id, listingId, width, height }, 'card')] : []);

export const presentRevision = ({ amount, memberName, at }) => ({
  amount,
  memberName,
  at: toIso(at),
});

/** A problem that a dealership reported, or its request to withdraw a quote. */
export const presentRequest = (request) => ({
  ...pick(request, ['id', 'kind', 'reason', 'note', 'amount', 'memberName', 'outcome', 'answer']),
  at: toIso(request.createdAt),
  resolvedAt: toIso(request.resolvedAt),
});
