// The replies about the business and the server: the report, the audit trail, erasure and health.
import { z } from 'zod';
import {
  CHANGE,
  WARNING,
  all,
  flag,
  id,
  ifAny,
  orNull,
  pageOf,
  text,
  time,
  whole,
} from './parts.js';

const supplyBy = (names) =>
  z.array(z.object({ ...all(text, names), ...all(whole, 'cars quoted dealerships') }));

const REPORT = z.object({
  ...all(text, 'from to'),
  ...all(whole, 'texted drafted published quoted accepted completed acceptedValue quotes'),
  ...orNull({ medianMsToPublish: whole, quotesPerCar: z.number() }),
  byState: supplyBy('state'),
  byBodyType: supplyBy('bodyType'),
  byStateAndBodyType: supplyBy('state bodyType'),
});

const AUDIT_ENTRY = z.object({
  id,
  kind: text,
  at: time,
  ...orNull({
    ...all(text, 'actorName dealershipName dealershipStatus'),
    dealershipId: id,
    member: z.object(all(text, 'name email role')),
  }),
  ...ifAny({
    changes: z.array(CHANGE),
    reason: text,
    ...all(whole, 'voidedLinkCount listingCount messageCount'),
  }),
});

const HOLDINGS = z.object({
  ...all(text, 'phone version'),
  names: z.array(text),
  ...all(whole, 'messageCount pictureCount'),
  cars: z.array(
    z.object({
      title: text,
      ...orNull({ listingId: id, ...all(text, 'registration status obstacle') }),
    }),
  ),
});

const HOLD = z.object({
  restoredAt: time,
  lastActivityAt: time.nullable(),
  ...all(whole, 'waitingTexts waitingMails openListings closedListings'),
});

export const OPERATOR_REPLIES = [
  [REPORT, 'GET /staff/report'],
  [pageOf(AUDIT_ENTRY), 'GET /staff/audit'],
  [HOLDINGS, 'POST /staff/sellers/erasure-preview'],
  [z.object(all(whole, 'listingCount messageCount')), 'POST /staff/sellers/erase'],
  [
    z.object({
      listingIds: z.array(id),
      ...ifAny({ messageIds: z.array(id), isPhoneErased: flag }),
    }),
    'POST /me/erased',
  ],
  [
    z.object({ warnings: z.array(WARNING), hold: HOLD.nullable() }),
    'GET /staff/server',
    'POST /staff/server/release',
  ],
  [
    z.object({ status: z.enum(['ok', 'degraded']), failingJobs: z.array(text).optional() }),
    'GET /health',
  ],
  [z.record(text, z.unknown()), 'GET /openapi.json'],
];
