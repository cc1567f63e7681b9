// Whether a seller's text may be answering something that staff asked.
import {
  asksForCount,
  asksQuestion,
  asksWhichOffer,
  cameBefore,
} from '@dealer-car-buying/rules/conversation';
import * as SmsMessage from '../../models/SmsMessage.js';

/** Staff's last text before `message`, and those that the seller had not yet answered. */
async function recallStaffTexts({ db }, message) {
  const texts = (await SmsMessage.listFromStaff(db, message.phone)).filter((text) =>
    cameBefore(text, message),
  );
  const lastHeard = texts.length ? await SmsMessage.findLastRead(db, message.phone) : undefined;
  const unanswered = texts.filter(({ position }) => position > (lastHeard?.position ?? 0));
  return { last: texts[0], unanswered };
}

/** After "Shall we withdraw it?", even "ok thanks" is an answer. */
export const answersStaff = async (tx, message) =>
  (await recallStaffTexts(tx, message)).unanswered.some(({ body }) => asksQuestion(body));

/** After "How many keys?", a bare 2 is not offer 2, even if a menu has gone out in between. */
export async function numberMayAnswerStaff(tx, message, lastMenu) {
  const { last, unanswered } = await recallStaffTexts(tx, message);
  if (unanswered.some(({ body }) => asksForCount(body))) return true;
  return (
    last?.position > lastMenu.position && asksQuestion(last.body) && !asksWhichOffer(last.body)
  );
}
