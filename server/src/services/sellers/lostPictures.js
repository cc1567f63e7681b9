// The Android app announces a picture message, and hands over its content later, or never. When
// the content does not come, the announcement is all that says whose it was.
import { DAY, MINUTE } from '@dealer-car-buying/rules/durations';
import * as ExpectedMessage from '../../models/ExpectedMessage.js';
import * as GatewayNote from '../../models/GatewayNote.js';
import { receiveTextForLater, storableBody } from './inbox.js';

const DOWNLOAD_TIME = MINUTE;
// The two webhooks share no id. They are matched by sender and time, one to one.
const SAME_MESSAGE_WITHIN = 10 * MINUTE;
// Longer than the app goes on repeating a webhook.
const KEPT_FOR = 3 * DAY;

export async function expectPictureMessage({ db, clock, signals }, { phone, gatewayId, body }) {
  const at = clock.now();
  const empty = await GatewayNote.read(db, 'emptyDownload');
  // The empty download can overtake its announcement.
  const isLost = empty.isUnmatched && at - empty.at < DOWNLOAD_TIME;
  const subject = storableBody(body);
  const dueAt = isLost ? at : at + DOWNLOAD_TIME;
  await ExpectedMessage.insertOnce(db, { phone, gatewayId, subject, at, dueAt });
  if (!isLost) return;
  await GatewayNote.write(db, 'emptyDownload', { at: empty.at });
  signals.emit({ topic: 'inbox' });
}

/** A download came with no sender and no content, so the latest announcement need not wait. */
export async function noteEmptyDownload({ db, clock, signals }) {
  const at = clock.now();
  const [latest] = (await ExpectedMessage.listNear(db, at, DOWNLOAD_TIME))
    .filter(({ dueAt }) => dueAt > at)
    .sort((a, b) => b.at - a.at);
  await GatewayNote.write(db, 'emptyDownload', { at, isUnmatched: !latest });
  if (!latest) return;
  await ExpectedMessage.update(db, latest.id, { dueAt: at });
  signals.emit({ topic: 'inbox' });
}

/** Puts an announced message before staff if its content is overdue. */
export async function reportLostPictureMessage(context) {
  const { db, clock } = context;
  const expected = await ExpectedMessage.claimDue(db, clock.now(), clock.now() + DOWNLOAD_TIME);
  if (!expected) return false;
  const { id, phone, gatewayId, subject: body, at: sentAt } = expected;
  const arrival = await ExpectedMessage.findArrival(db, expected, SAME_MESSAGE_WITHIN);
  if (!arrival) {
    await receiveTextForLater(context, { phone, gatewayId, body, sentAt, problem: 'mmsLost' });
  }
  await ExpectedMessage.update(db, id, {
    dueAt: null,
    subject: '',
    messageId: arrival?.id ?? null,
  });
  return true;
}

export async function forgetExpectedMessages({ db, clock }) {
  await ExpectedMessage.removeSettledBefore(db, clock.now() - KEPT_FOR);
}
