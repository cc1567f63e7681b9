// The course of a seller's conversation: what is asked next, its limits, and why staff step in.
import { DAY, SECOND } from './durations.js';
import { PHOTO_COUNT } from './limits.js';

export const MAX_REASKS = 2;
export const MAX_REPLIES_A_DAY = 30;
export const MAX_INBOUND_LENGTH = 5000;
export const MAX_PICTURES_A_TEXT = 10;
export const MAX_REPLY_PARTS = 10;

/** After this much silence an enquiry is over. */
export const ENQUIRY_LIFE = 30 * DAY;
/** For this long after a menu, a bare number could be meant for it. */
export const MENU_LIFE = 7 * DAY;

const FACTS = ['registration', 'state', 'odometerKm', 'askingPrice', 'name', 'suburb'];

/** The first fact that is lacking, then `photos` where they can be received, then null. */
export function nextQuestion(facts, { receivesPictures, pictureCount }) {
  const lacksPhotos = receivesPictures && pictureCount < PHOTO_COUNT.min;
  return FACTS.find((name) => facts[name] === undefined) ?? (lacksPhotos ? 'photos' : null);
}

/** The latest that a text can have been written. Gateways often give times in whole seconds. */
export const writtenBy = ({ at, storedAt }) =>
  Math.min(storedAt, at % SECOND === 0 ? at + SECOND - 1 : at);

/** Whether a text of ours had gone out by the time the seller wrote `message`. */
export const cameBefore = (sent, message) =>
  sent.position < message.position && sent.sentAt <= writtenBy(message);

/** Why a thread is before staff, most pressing first. */
export const STAFF_REASONS = {
  choiceInDoubt: 'Texted again after choosing. Read it before you record acceptance',
  wantsToWithdraw: 'Wants to withdraw',
  optedOut: 'Opted out of texts while their car is listed',
  lateChoice: 'Their choice came after the listing closed',
  sendFailed: 'A text could not be delivered',
  unclearChoice: 'Replied to the offers, but not with a clear choice',
  fragment: 'Part of a long text is missing',
  badPicture: 'Sent an attachment that could not be opened',
  cannotText: 'Not an Australian mobile, so it cannot be texted',
  tooManyReplies: "Reached the day's limit of automatic replies",
  unclear: 'Their answers could not be read',
  anotherCar: 'Sent a different rego. Check which car is meant',
  message: 'Sent a message',
  pictures: 'Sent pictures',
  readyForDraft: 'Ready for a draft',
};

/** The more pressing of two reasons, of which the first may be null. */
export const morePressing = (standing, reason) =>
  Object.keys(STAFF_REASONS).find((each) => each === standing || each === reason);

export const asksForCount = (text) => /\bhow many\b|\bnumber of\b/i.test(text);

export const asksQuestion = (text) => text.includes('?') || asksForCount(text);

export const asksWhichOffer = (text) => /\bwhich offer\b/i.test(text) && !asksForCount(text);

const THANKS =
  /^(?:(?:ok|okay|great|cool|no worries)\W+)?(?:thanks?|thank ?you|thx|ta|cheers)(?:\W+(?:mate|heaps|guys|a lot|(?:so|very) much))?[\s.!,👍🙏😊🙂]*$/iu;

/** Whether a text only says thanks, and so needs no answer. */
export const isThanks = (text) => text.length < 50 && THANKS.test(text.trim());
