// Asks a seller for what their enquiry lacks, one question at a time.
import { MAX_REASKS, nextQuestion } from '@dealer-car-buying/rules/conversation';
import { QUESTIONS, QUESTIONS_AGAIN, REPLIES } from '@dealer-car-buying/rules/sellerWording';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import { reply } from './queueTexts.js';
import { handToStaff, stopAsking, waitOnSeller } from './threads.js';

async function findNext(tx, thread) {
  const pictures = await SmsPicture.listOfPhone(tx.db, thread.phone);
  return nextQuestion(thread.facts, {
    receivesPictures: tx.sms.receivesPictures,
    pictureCount: pictures.filter(({ enquiry }) => enquiry === thread.enquiry).length,
  });
}

/** Asks the next question, after `lead` if there is one. With nothing left to ask, staff take over. */
export async function askNext(tx, thread, lead) {
  const question = await findNext(tx, thread);
  const after = (words) => [lead, words].filter(Boolean).join('\n');
  // Staff can check the rego while the photos are on their way.
  if (!question || question === 'photos') handToStaff(tx, thread, 'readyForDraft');
  if (!question) {
    stopAsking(thread);
    return reply(tx, thread, after(REPLIES.detailsComplete()));
  }
  if (question !== thread.question) {
    Object.assign(thread, { question, questionPosition: thread.messageCount + 1, unclearCount: 0 });
  }
  waitOnSeller(tx, thread);
  return reply(tx, thread, after(QUESTIONS[question]), 'question');
}

/** Carries the questions on after a text, which may have brought `newFacts` or pictures. */
export async function continueQuestions(tx, thread, { message, newFacts, hasPictures }) {
  const { question } = thread;
  if (!question || question !== (await findNext(tx, thread))) return askNext(tx, thread);
  waitOnSeller(tx, thread);

  const asked = await SmsMessage.findQuestion(tx.db, thread);
  const wasLost =
    !asked && !(await SmsMessage.findQueued(tx.db, thread.phone, { kind: 'question' }));
  if (wasLost) return askNext(tx, thread);
  const crossedWithQuestion = !asked || asked.position > message.position;
  if (crossedWithQuestion) return undefined;
  if (newFacts) return askNext(tx, thread, REPLIES.noted(newFacts));
  // Pictures come one text at a time, and need no reply each.
  if (hasPictures) return message.body.trim() ? askNext(tx, thread) : undefined;

  thread.unclearCount += 1;
  if (thread.unclearCount <= MAX_REASKS) {
    return reply(tx, thread, QUESTIONS_AGAIN[question], 'question');
  }
  stopAsking(thread);
  return handToStaff(tx, thread, 'unclear');
}
