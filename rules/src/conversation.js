// The limits and waits of a seller's conversation, and the order of its texts. Its course is in course/.
import { DAY, MINUTE, SECOND } from './durations.js';

export const MAX_REASKS = 2;
export const MAX_REPLIES_A_DAY = 30;
export const MAX_INBOUND_LENGTH = 5000;
export const MAX_PICTURES_A_TEXT = 10;
export const MAX_REPLY_PARTS = 10;
export const MAX_UNFINISHED_CARS = 5;

/** A seller who has gone quiet about an unfinished car is nudged once, and then it lapses. */
export const NUDGE_AFTER = DAY;
export const LAPSE_AFTER = 7 * DAY;
/** Verify is told only if Publish has not followed within this long. */
export const VERIFIED_NEWS_WAIT = 10 * MINUTE;
export const DEALER_CALL_WAIT = DAY;
/** After this much silence, a seller with no car under way is greeted as a new one. */
export const FRESH_START_AFTER = 30 * DAY;
/** Pictures that came this long before word of another car could be of it. */
export const PICTURES_AHEAD = 30 * MINUTE;
/** For this long after a menu, a bare number could be meant for it. */
export const MENU_LIFE = 7 * DAY;

/** The latest that a text can have been written. Gateways often give times in whole seconds. */
export const writtenBy = ({ at, storedAt }) =>
  Math.min(storedAt, at % SECOND === 0 ? at + SECOND - 1 : at);

/** Whether a text of ours had gone out by the time the seller wrote `message`. */
export const cameBefore = (sent, message) =>
  sent.position < message.position && sent.sentAt <= writtenBy(message);

export const asksForCount = (text) => /\bhow many\b|\bnumber of\b/i.test(text);

export const asksQuestion = (text) => text.includes('?') || asksForCount(text);

export const mentionsVin = (text) => /\bvin\b/i.test(text);

export const asksWhichOffer = (text) => /\bwhich offer\b/i.test(text) && !asksForCount(text);

/** How staff put the conversation's own questions. */
const SAME_QUESTION = {
  registration:
    /\bwhat(?: is|['’]s) (?:the|your) (?:car['’]s )?(?:rego|registration|number plate|plate)\b/i,
  state: /\b(?:which|what) state is\b/i,
  vehicle: /\bmake,? (?:and )?model\b/i,
  odometerKm: /\bodometer\b|\bhow many (?:kms?|ks|kilometres) (?:has it done|are on)\b/i,
  askingPrice:
    /\basking price\b|\bwhat price\b|\bhow much (?:do you want|are you (?:after|asking))\b/i,
  name: /\bwhat(?: is|['’]s) your name\b/i,
  suburb: /\b(?:which|what) suburb\b/i,
};

/**
 * What a text from staff asks about: `withdrawal`, `vin` or another `question`. It is a `remark` if it
 * asks nothing, or only puts the conversation's current `question` again, whose answer then counts.
 */
export function topicOfStaffText(text, question) {
  const asksToConfirm = asksQuestion(text) || /\b(?:please confirm|reply yes)\b/i.test(text);
  if (asksToConfirm && /\bwithdraw/i.test(text)) return 'withdrawal';
  if (!asksQuestion(text)) return 'remark';
  if (SAME_QUESTION[question]?.test(text) && text.split('?').length <= 2) return 'remark';
  return mentionsVin(text) ? 'vin' : 'question';
}

export const isQuestion = (topic) => Boolean(topic) && topic !== 'remark';

const THANKS =
  /^(?:(?:ok|okay|great|cool|no worries)\W+)?(?:thanks?|thank ?you|thx|ta|cheers)(?:\W+(?:mate|heaps|guys|a lot|(?:so|very) much))?[\s.!,👍🙏😊🙂]*$/iu;

/** Whether a text only says thanks, and so needs no answer. */
export const isThanks = (text) => text.length < 50 && THANKS.test(text.trim());
