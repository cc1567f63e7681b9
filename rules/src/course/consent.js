// The three states of consent: on, paused and stopped. Only the seller's own request stops texts.
import { writtenBy } from '../conversation.js';
import { hasEnded } from '../lifecycle.js';
import { isQuotingOpen } from '../quotes.js';
import { REPLIES } from '../sellerWording.js';
import { addCar, carOfListing, currentCar, leadingCar } from './cars.js';
import { addEffect, ask, closeTasks, hasTask, openTask, say } from './turn.js';

/** Gateways' retries reorder texts, and the one that was written last counts. */
const isOlderThanConsent = ({ message, thread }) =>
  Boolean(message) && writtenBy(message) < thread.consentAt;

function setConsent({ thread, message, now }, consent) {
  Object.assign(thread, { consent, consentAt: message?.at ?? now });
}

/** Staff must know of a listing whose seller gets no texts. */
export function flagOptOut(turn) {
  const listing = turn.listings.find(({ status }) => !hasEnded(status));
  if (turn.thread.consent !== 'stopped' || !listing || hasTask(turn, 'optedOut')) return;
  openTask(turn, 'optedOut', carOfListing(turn, listing.id));
}

export function stop(turn) {
  if (isOlderThanConsent(turn) && turn.thread.consent !== 'paused') return;
  const wasStopped = turn.thread.consent === 'stopped';
  setConsent(turn, 'stopped');
  if (wasStopped) return;
  closeTasks(turn, ['maybeStop']);
  flagOptOut(turn);
  addEffect(turn, 'cancelTexts');
  addEffect(turn, 'text', { kind: 'stopped', body: REPLIES.stopped(turn.operator.name) });
}

export function pause(turn) {
  if (turn.thread.consent !== 'on') return openTask(turn, 'message');
  openTask(turn, 'maybeStop', currentCar(turn));
  setConsent(turn, 'paused');
}

/** Also sends the news that the seller missed, such as a sale. `exceptId` is a listing that they know about. */
function turnTextsOn(turn, exceptId) {
  const silentSince = turn.thread.consentAt;
  setConsent(turn, 'on');
  closeTasks(turn, ['optedOut', 'maybeStop']);
  for (const listing of turn.listings.filter(({ id }) => id !== exceptId)) {
    const isOld = hasEnded(listing.status) && listing.endedAt < silentSince;
    if (isOld && leadingCar(turn)?.listingId !== listing.id) continue;
    const hasMenu = listing.quoteCount && isQuotingOpen(listing, turn.now);
    addEffect(turn, hasMenu ? 'menu' : 'news', { listingId: listing.id });
  }
}

/** Ends a pause. It never undoes a STOP. */
export function resume(turn, exceptId) {
  if (turn.thread.consent === 'paused' && !isOlderThanConsent(turn)) turnTextsOn(turn, exceptId);
}

export function start(turn) {
  const { thread, operator } = turn;
  if (isOlderThanConsent(turn)) return;
  if (!turn.cars.length) addCar(turn);
  if (thread.consent === 'on') {
    setConsent(turn, 'on');
    if (!currentCar(turn)) say(turn, REPLIES.help(operator));
  } else {
    turnTextsOn(turn);
    say(turn, REPLIES.started(operator.name));
  }
  ask(turn, 'afresh');
}
