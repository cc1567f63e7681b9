// The replies about sellers' threads, and to the gateways.
import { TASK_KINDS } from '@dealer-car-buying/rules/tasks';
import { TEXT_STATUS_LABELS } from '@dealer-car-buying/rules/textDelivery';
import { z } from 'zod';
import {
  CHANGE,
  NOTHING,
  PHOTO,
  VEHICLE,
  WARNING,
  all,
  file,
  flag,
  id,
  ifAny,
  listingStatus,
  named,
  orNull,
  pageOf,
  text,
  time,
  whole,
} from './parts.js';

const direction = z.enum(['in', 'out']);
const textStatus = z.enum(Object.keys(TEXT_STATUS_LABELS));

const FACTS = named(
  'Facts',
  ifAny({
    ...VEHICLE,
    ...all(text, 'variant transmission fuel colour conditionNote name suburb'),
    ...all(flag, 'financeOwing writtenOff'),
  }),
);

const PICTURE = named('Picture', {
  ...PHOTO.shape,
  isVin: flag,
  ...orNull(all(id, 'carId listingId')),
});

const MESSAGE = named('Message', {
  id,
  direction,
  body: text,
  at: time,
  status: textStatus,
  practice: flag,
  pictures: z.array(PICTURE),
  ...orNull({ listingId: id, authorName: text }),
});

const CAR = {
  id,
  stage: z.enum(['asking', 'confirming', 'ready', 'drafted', 'over']),
  facts: FACTS,
  title: text,
  listingId: id.nullable(),
};

const TASK = {
  id,
  kind: z.enum(Object.keys(TASK_KINDS)),
  label: text,
  openedAt: time,
  ...orNull({ ...all(id, 'messageId carId listingId'), note: text, change: CHANGE }),
};

const SUMMARY = named('ThreadSummary', {
  phone: text,
  facts: FACTS,
  ...all(flag, 'optedOut paused closed canText practice wantsToWithdraw questionsHeld needsStaff'),
  cars: z.array(z.object(CAR)),
  tasks: z.array(z.object(TASK)),
  ...orNull({
    ...all(text, 'question sellerName registration staffReason'),
    queue: z.enum(['choice', 'reply', 'waiting']),
    waitingSince: time,
    choice: z.object({ listingId: id, offerNumber: whole, text: text.nullable(), at: time }),
    claimedBy: z.object({ id, displayName: text }),
    lastMessage: z.object({ direction, body: text, at: time }),
  }),
});

const THREAD = named('Thread', {
  ...SUMMARY.shape,
  cars: z.array(
    z.object({
      ...CAR,
      sources: z.record(text, z.object({ messageId: id, text: text.nullable() })),
      pictures: z.array(PICTURE),
      listingStatus: listingStatus.nullable(),
      ...all(flag, 'isCurrent isLapsed'),
      missing: z.array(text),
    }),
  ),
  tasks: z.array(z.object({ ...TASK, text: text.nullable() })),
  messages: z.array(MESSAGE),
  listings: z.array(
    z.object({ id, registration: text.nullable(), status: listingStatus, title: text }),
  ),
  pictures: z.array(PICTURE),
  now: time,
  ...orNull({ olderCursor: text, ...all(id, 'lastMessageId currentListingId') }),
});

const ACTIONS = 'messages resolve close enquiries questions consent cars/:carId/drop';

export const THREAD_REPLIES = [
  [
    pageOf(SUMMARY, { counts: z.object(all(whole, 'choice reply waiting all')), now: time }),
    'GET /staff/threads',
  ],
  [
    THREAD,
    'GET /staff/threads/:phone',
    ...ACTIONS.split(' ').map((action) => `POST /staff/threads/:phone/${action}`),
    'PUT /staff/threads/:phone/claim',
    'DELETE /staff/threads/:phone/claim',
    'POST /staff/pictures/:id/file',
    'POST /staff/practice-texts',
  ],
  [pageOf(MESSAGE), 'GET /staff/threads/:phone/messages'],
  [file('image/jpeg'), 'GET /staff/pictures/:id'],
  [
    z.object({ id, status: textStatus }),
    'POST /staff/texts/:id/send-again',
    'POST /staff/texts/:id/confirm',
  ],
  [
    z.object({
      smsGateway: text,
      ...all(flag, 'receivesPictures mailConfigured mailFailing'),
      warnings: z.array(WARNING),
      ...orNull({ pictureNumber: text, textsWaitingSince: time }),
    }),
    'GET /staff/status',
  ],
  [NOTHING, 'POST /sms/inbound', 'POST /sms/android', 'GET /sms/kannel/receipt'],
  [file('text/plain'), 'POST /sms/kannel'],
  [file('text/xml'), 'POST /sms/mm7'],
];
