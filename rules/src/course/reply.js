// Puts a turn's lines and its question into one text.
import { MAX_REPLIES_A_DAY } from '../conversation.js';
import { DAY } from '../durations.js';
import { REPLIES } from '../sellerWording.js';
import { askedCar, putQuestion } from './questions.js';
import { ensureTask } from './turn.js';

/** Counts an automatic reply against the day's limit, which stops two machines texting forever. */
export function mayReply(turn) {
  const { thread, now } = turn;
  if (!thread.canText || thread.consent !== 'on') return false;
  if (now - thread.repliesSince >= DAY) Object.assign(thread, { repliesSince: now, replyCount: 0 });
  if (thread.replyCount >= MAX_REPLIES_A_DAY) {
    ensureTask(turn, 'tooManyReplies');
    return false;
  }
  thread.replyCount += 1;
  return true;
}

export function composeReply(turn) {
  const { thread } = turn;
  const car = askedCar(turn);
  if (!car) {
    thread.question = null;
    thread.course.isHeld = false;
  }
  const isSwitch = car && turn.form && car.id !== thread.carId;
  if (isSwitch) car.course.isUnheardOf = true;
  const question = car && turn.form && putQuestion(turn, car, turn.form);
  // A new question ends the old one even if it cannot be sent, so that no answer is taken for the old one.
  const effects = question?.isNew ? [{ type: 'newQuestion' }] : [];
  const lines = [...turn.lines, question?.words].filter(Boolean);
  if (lines.length && mayReply(turn)) {
    const notice = thread.hasNotice ? '' : REPLIES.notice(turn.operator);
    thread.hasNotice = 1;
    // The notice itself answers a first question about the cost.
    const body = [notice, ...lines.filter((line) => !notice.includes(line))]
      .filter(Boolean)
      .join('\n');
    effects.push({
      type: 'text',
      kind: question ? 'question' : 'reply',
      body,
      urgency: turn.urgency,
    });
  }
  // A reply to the seller's text goes before any menu, but a listing's news goes before a question.
  turn.effects = turn.message ? [...effects, ...turn.effects] : [...turn.effects, ...effects];
}
