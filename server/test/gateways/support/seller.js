// A seller on the fake carrier, who answers each question once it has reached their phone.
import { PLAIN_ANSWERS, outboundOf, threadPath } from '../../sellers/support/conversation.js';
import { until } from '../../support/waiting.js';

/** `answers` replaces plain ones. Each is a text, or a function that gives it some other way. Resolves to the finished thread. */
export async function answerQuestions({ market, kannel }, phone, answers) {
  // Carriers write a sender in all of these ways.
  const senders = [phone.slice(1), phone, `0${phone.slice(3)}`];
  let [question, turns] = ['registration', 0];

  async function findNewReply() {
    const { status, body: thread } = await market.staff.request('get', threadPath(phone));
    const replies = status === 200 ? outboundOf(thread) : [];
    const last = replies.at(-1);
    const hasArrived = kannel.carrier.texts.some(({ body }) => body === last?.body);
    return replies.length >= turns && hasArrived && thread;
  }

  for (;;) {
    const answer = { ...PLAIN_ANSWERS, ...answers }[question];
    if (!answer || turns > 20) throw new Error(`The seller cannot answer ${question}`);
    const from = senders[turns++ % senders.length];
    await (answer.call ? answer() : kannel.carrier.deliver(from, { short_message: answer }));
    const thread = await until(findNewReply, `the reply to ${question}`);
    if (!thread.question) return thread;
    ({ question } = thread);
  }
}
