// What staff call from Intake.
import { MAX_REPLY_PARTS } from '@dealer-car-buying/rules/conversation';
import { PART_LENGTH } from '@dealer-car-buying/rules/gsm';
import { SegmentedMessage } from 'sms-segments-calculator';
import { z } from 'zod';
import * as threads from '../controllers/threadController.js';
import { MOBILE_MESSAGE, toMobile } from '../utils/phones.js';
import {
  cursorOf,
  id,
  idParams,
  photoSize,
  searchText,
  sender,
  storableText,
} from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

const MAX_TASK_IDS = 1000;

const phoneParams = z.object({ phone: sender });

const TOO_LONG = `A text can be at most ${MAX_REPLY_PARTS} parts. Shorten it, or send two`;
const textBody = storableText
  .trim()
  .min(1, 'Type a message first')
  .max(MAX_REPLY_PARTS * PART_LENGTH, TOO_LONG)
  .transform((typed) => typed.toWellFormed())
  .refine((body) => new SegmentedMessage(body).segmentsCount <= MAX_REPLY_PARTS, TOO_LONG);

const taskIds = z.array(id).max(MAX_TASK_IDS).nullish();
const actionOf = (...names) => z.object({ action: z.enum(names) });

const action = (method, name, summary, handler, body) => ({
  method,
  path: `/staff/threads/:phone/${name}`,
  summary,
  params: phoneParams,
  body,
  handler,
});

export const threadRoutes = routesWith({ access: 'runIntake' }, [
  {
    method: 'get',
    path: '/staff/threads',
    summary: "A page of threads, with each queue's count",
    query: z.object({
      queue: z.enum(['choice', 'reply', 'waiting', 'all']).default('all'),
      q: searchText,
      cursor: cursorOf(z.int(), storableText),
    }),
    handler: threads.list,
  },
  {
    method: 'get',
    path: '/staff/threads/:phone',
    summary: 'A thread with its latest texts',
    params: phoneParams,
    handler: threads.show,
  },
  {
    method: 'get',
    path: '/staff/threads/:phone/messages',
    summary: "A page of a thread's texts, oldest first. The cursor leads to older ones",
    params: phoneParams,
    query: z.object({ cursor: cursorOf(z.int32()) }),
    handler: threads.olderTexts,
  },
  action(
    'post',
    'messages',
    'Text the seller',
    threads.reply,
    z.object({ body: textBody, afterMessageId: id.nullish(), taskIds }),
  ),
  action('put', 'claim', 'Claim the thread', threads.claim),
  action('delete', 'claim', 'Release the thread', threads.release),
  action('post', 'resolve', 'Close these tasks, or all', threads.resolve, z.object({ taskIds })),
  action('post', 'close', 'Close the thread as spam', threads.close),
  action('post', 'enquiries', 'Start asking about another car', threads.startCar),
  action(
    'post',
    'questions',
    'Resume or end the questions',
    threads.steerQuestions,
    actionOf('resume', 'end'),
  ),
  action(
    'post',
    'consent',
    'End a pause, or record a STOP',
    threads.setConsent,
    actionOf('resume', 'stop'),
  ),
  {
    ...action('post', 'cars/:carId/drop', 'Give up a car that has no listing', threads.dropCar),
    params: phoneParams.extend({ carId: id }),
  },
  action(
    'post',
    'draft',
    "Create a draft from a car's facts and pictures",
    threads.draft,
    z.object({ carId: id.nullish() }),
  ),
  {
    method: 'post',
    path: '/staff/pictures/:id/file',
    summary: "Say which car a seller's picture is of, or whether it is of the VIN",
    params: idParams,
    body: z.object({ carId: id.optional(), isVin: z.boolean().optional() }),
    handler: threads.filePicture,
  },
  {
    method: 'post',
    path: '/staff/listings/:id/pictures',
    summary: "Add the seller's pictures that the listing lacks",
    params: idParams,
    handler: threads.copyPictures,
  },
  {
    method: 'get',
    path: '/staff/pictures/:id',
    summary: "A seller's picture, as a JPEG",
    params: idParams,
    query: z.object({ size: photoSize.default('large') }),
    handler: threads.downloadPicture,
  },
  {
    method: 'post',
    path: '/staff/practice-texts',
    summary: 'Text in as a seller (a new one without "from"), with the local gateway only',
    body: z.object({
      from: sender.refine(toMobile, MOBILE_MESSAGE).optional(),
      body: textBody,
      withPictures: z.boolean().optional(),
    }),
    handler: threads.practise,
  },
  {
    method: 'get',
    path: '/staff/status',
    summary: 'Whether texts and mail are getting out',
    handler: threads.status,
  },
  {
    method: 'post',
    path: '/staff/texts/:id/send-again',
    summary: 'Queue a copy of a text that failed, or whose outcome is unknown',
    params: idParams,
    handler: threads.sendAgain,
  },
  {
    method: 'post',
    path: '/staff/texts/:id/confirm',
    summary: 'Say that a text whose outcome is unknown did arrive',
    params: idParams,
    handler: threads.confirm,
  },
]);
