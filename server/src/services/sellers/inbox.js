// Stores each inbound text before anything reads it.
import { createHash } from 'node:crypto';
import { MAX_INBOUND_LENGTH, MAX_PICTURES_A_TEXT } from '@dealer-car-buying/rules/conversation';
import { formatNumber } from '@dealer-car-buying/rules/formats';
import { v7 as newId } from 'uuid';
import * as SmsMessage from '../../models/SmsMessage.js';
import * as SmsPicture from '../../models/SmsPicture.js';
import { Refusal } from '../../utils/errors.js';
import { takeDealersReply } from '../memberTexts/index.js';
import { timeOfWriting } from '../sms/index.js';
import { advance } from './course.js';
import { withRawPictures, withUploadedPictures } from './pictures.js';
import { readTextsOf } from './readTexts.js';
import { appendText, changeThread, openTask } from './threads.js';

const DIGEST_LENGTH = 16;

/** For the plain webhook, whose caller sees a refusal. Other gateways' texts are cut short. */
export function requireReadableLength(body) {
  if (body.length <= MAX_INBOUND_LENGTH) return;
  const limit = formatNumber(MAX_INBOUND_LENGTH);
  throw new Refusal('too_large', `A text can be at most ${limit} characters`);
}

export function storableBody(body) {
  const kept =
    body.length > MAX_INBOUND_LENGTH ? `${body.slice(0, MAX_INBOUND_LENGTH - 1)}…` : body;
  return kept.replaceAll('\0', '').toWellFormed();
}

/** The id that shows a repeat. Phones reuse picture messages' ids, so their content is added. */
function identityOf({ gatewayId, body, pictures = [], isPictureMessage }) {
  if (!gatewayId || !(isPictureMessage || pictures.length)) return gatewayId;
  const digest = [body, ...pictures].reduce((all, part) => all.update(part), createHash('sha256'));
  return `${gatewayId}:${digest.digest('base64url').slice(0, DIGEST_LENGTH)}`;
}

/** With `mayChangeId`, a text of the same time and content is a repeat even under another id. */
async function isRepeat({ db }, { phone, gatewayId, sentAt, mayChangeId }) {
  if (!gatewayId) return false;
  if (await SmsMessage.findByGatewayId(db, phone, gatewayId)) return true;
  if (!mayChangeId || !sentAt) return false;
  const digest = gatewayId.slice(-DIGEST_LENGTH);
  const ofSameTime = await SmsMessage.listGatewayIdsAt(db, phone, sentAt);
  return ofSameTime.some((other) => other.gatewayId?.endsWith(digest));
}

async function append(tx, thread, text, pictureRows) {
  const { phone, body, pictures = [], author, isFragment } = text;
  const problem = pictures.length > MAX_PICTURES_A_TEXT ? 'tooManyPictures' : text.problem;
  const isOnlyANotice = problem === 'mmsLost' && !body;
  if (thread.practice && !tx.sms.isLocal) await advance(tx, thread, { type: 'endPractice' });
  // If only staff have ever texted as this phone it may be a stranger's, so nothing is sent to it.
  const hasSellerTexted = !author || (thread.lastHeardAt && !thread.practice);
  thread.practice = Number(!hasSellerTexted);
  const id = newId();
  await appendText(tx, thread, {
    id,
    direction: 'in',
    kind: isOnlyANotice ? 'notice' : isFragment ? 'fragment' : 'text',
    status: isOnlyANotice ? 'received' : 'unread',
    body: storableBody(body),
    at: await timeOfWriting(tx, thread, text),
    stampedAt: text.source && text.sentAt,
    gatewayId: text.gatewayId,
    attempts: text.attempts ?? 0,
    authorId: author?.id,
    practice: Number(Boolean(author)),
  });
  for (const row of pictureRows) await SmsPicture.insert(tx.db, { ...row, phone, messageId: id });
  if (problem) await openTask(tx, thread, { kind: problem, messageId: id });
  return id;
}

/**
 * A text as a gateway hands it over. Only `phone` and `body` are required.
 *
 * @typedef {object} InboundText
 * @property {string} phone
 * @property {string} body
 * @property {string} gatewayId The gateway's own id, by which a repeat is known.
 * @property {boolean} mayChangeId The gateway may give a repeat another id.
 * @property {number} sentAt When it was written, by the clock of the gateway named in `source`.
 * @property {Buffer[]} pictures `isPictureMessage` marks one that was sent as such, even with none.
 * @property {boolean} isFragment A part of it never came.
 * @property {string} problem A kind of task to open for staff.
 * @property {object} author The member of staff who sent it as practice.
 */

/** Stores an InboundText unless it is a repeat, and resolves to its id. */
export function storeText(context, given) {
  const text = { ...given, gatewayId: identityOf(given) };
  const pictures = text.pictures?.slice(0, MAX_PICTURES_A_TEXT) ?? [];
  return withRawPictures(context, pictures, (pictureRows) =>
    context.transact(async (tx) => {
      // A text that is not a seller's is taken here, before it can start a thread.
      if (!text.author && (await takeDealersReply(tx, given))) return undefined;
      return changeThread(tx, text.phone, async (thread) =>
        (await isRepeat(tx, text)) ? undefined : append(tx, thread, text, pictureRows),
      );
    }),
  );
}

/**
 * Stores a text and tries to read it at once. Only a failure to store it is the caller's concern.
 * Its pictures may be given as `uploads`, which are files.
 */
export async function receiveText(context, { uploads, ...text }) {
  // The first attempt is counted in the same write.
  const store = (more) => storeText(context, { ...text, ...more, attempts: 1 });
  const countedId = await (uploads?.length
    ? withUploadedPictures(context, uploads, (pictures) => store({ pictures }))
    : store());
  await readTextsOf(context, text.phone, countedId).catch((error) =>
    context.log.error({ err: error }, 'a stored text was left for the job to read'),
  );
}

/** Stores a text and leaves it to the jobs, for a gateway that will not wait. */
export async function receiveTextForLater(context, text) {
  await storeText(context, text);
  context.signals.emit({ topic: 'inbox' });
}
