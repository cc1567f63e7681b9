// The event stream, and the push token that names a device.
import { MAX_SEEN_EVENTS } from '@dealer-car-buying/rules/notifications';
import { z } from 'zod';
import * as notifications from '../controllers/notificationController.js';
import { storableText } from '../utils/schemas.js';
import { routesWith } from './mountRoutes.js';

const MAX_PUSH_TOKEN_LENGTH = 512;

const pushToken = storableText.max(MAX_PUSH_TOKEN_LENGTH);
const eventIdText = z
  .string()
  .regex(/^\d{0,15}$/, 'Not an event id from this stream')
  .transform((digits) => (digits ? Number(digits) : undefined));

const eventId = z.union([z.int(), eventIdText]).pipe(z.int().min(0));

export const notificationRoutes = routesWith({ access: 'useAccount' }, [
  {
    method: 'put',
    path: '/me/push-token',
    summary: "Claim this device's push token",
    body: z.object({ token: pushToken.min(1) }),
    handler: notifications.registerDevice,
  },
  {
    method: 'get',
    path: '/me/notifications',
    summary: "The member's notifications, as server-sent events",
    query: z.object({
      pushToken: pushToken.optional(),
      acknowledge: z.enum(['true', 'false']).optional(),
    }),
    headers: z.object({ 'last-event-id': eventIdText.optional() }),
    handler: notifications.listen,
  },
  {
    method: 'post',
    path: '/me/notifications/seen',
    summary: 'Say that notifications were shown, so that they are not mailed or texted',
    body: z
      .object({
        lastEventId: eventId.optional(),
        eventIds: z.array(eventId).min(1).max(MAX_SEEN_EVENTS).optional(),
      })
      .refine(({ lastEventId, eventIds }) => (lastEventId === undefined) !== !eventIds, {
        path: ['lastEventId'],
        error: 'Give either lastEventId or eventIds',
      }),
    handler: notifications.acknowledge,
  },
]);
