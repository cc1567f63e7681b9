// What dealers mark on a listing: a member's read or pass, and the dealership's star and notes.
import { MAX_NOTES_A_CAR } from '@dealer-car-buying/rules/dealerRequests';
import { v7 as newId } from 'uuid';
import * as Dealership from '../../models/Dealership.js';
import * as ListingRead from '../../models/ListingRead.js';
import * as Marks from '../../models/Marks.js';
import { Refusal } from '../../utils/errors.js';
import { countBadge, viewerOf } from '../../tuning/caches/badges.js';
import { distanceFrom, savedFilterOf } from '../notifications/index.js';
import { sortOutNew } from './newTab.js';
import { requireRouted } from './routing.js';

/** Marks the listing read, and gives the badge. `passed`, when given, passes on it or undoes that. */
export async function markListing(context, member, listingId, passed) {
  await requireRouted(context, member, listingId);
  const viewer = viewerOf(context, member);
  const pass = passed === undefined ? {} : { passedAt: passed ? viewer.now : null };
  await context.transact(async (tx) => {
    await ListingRead.save(tx.db, viewer, listingId, pass);
    tx.signal({ topic: 'read', listingId, memberId: member.id, passed });
  });
  return countBadge(context, member);
}

/** Passes on what the saved filter hides, but for starred cars and any published after it was seen. */
export async function passTheRest(context, member, { publishedBy = Infinity, passId = newId() }) {
  const viewer = viewerOf(context, member);
  const filter = savedFilterOf(member);
  const list = { starred: false, distanceOf: distanceFrom(filter) };
  const { hidden } = await sortOutNew(context, viewer, filter, list);
  const ids = hidden
    .filter(({ card }) => card.publishedAt <= publishedBy)
    .map(({ card }) => card.id);
  await context.transact(async (tx) => {
    await ListingRead.passAll(tx.db, viewer, ids, passId);
    tx.signal({ topic: 'read', memberId: member.id });
  });
  return { passId, count: ids.length, badge: await countBadge(context, member) };
}

export async function undoPassTheRest(context, member, passId) {
  const count = await context.transact((tx) => {
    tx.signal({ topic: 'read', memberId: member.id });
    return ListingRead.undoPass(tx.db, viewerOf(tx, member), passId);
  });
  return { count, badge: await countBadge(context, member) };
}

/** A change to the dealership's own marks, which only its members' screens hear of. */
const changingMarks = (change) => async (context, member, listingId, input) => {
  await requireRouted(context, member, listingId);
  const own = { listingId, dealershipId: member.dealershipId };
  await context.transact(async (tx) => {
    await change(tx, own, input, member);
    tx.signal({ topic: 'marks', ...own });
  });
};

export const setStar = changingMarks(({ db }, own, isStarred) =>
  isStarred ? Marks.addStar(db, own) : Marks.removeStar(db, own),
);

export const addNote = changingMarks(async ({ db, clock }, own, body, member) => {
  await Dealership.lock(db, own.dealershipId);
  if ((await Marks.listNotes(db, own)).length >= MAX_NOTES_A_CAR) {
    const message = `A car can have at most ${MAX_NOTES_A_CAR} notes. Delete one first`;
    throw new Refusal('invalid', message, { body: message });
  }
  await Marks.addNote(db, { ...own, body, memberName: member.displayName, createdAt: clock.now() });
});

/** Deleting a note that a colleague has just deleted changes nothing. */
export const removeNote = changingMarks(({ db }, own, id) => Marks.removeNote(db, { ...own, id }));
