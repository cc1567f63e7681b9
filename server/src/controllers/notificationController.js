// A device registers for notifications, listens to them and says which it has shown.
import { claimPushToken } from '../services/accounts/index.js';
import { notePickedUp } from '../services/notifications/index.js';
import { openEventChannel } from './eventChannel.js';

export const registerDevice = (context, { member, body }) =>
  claimPushToken(context, member, body.token);

export const listen = (context, { member, query, headers, response }) =>
  context.streams.serve({
    member,
    channel: openEventChannel(response),
    pushToken: query.pushToken,
    acknowledges: query.acknowledge === 'true',
    lastId: headers['last-event-id'],
  });

export const acknowledge = (context, { member, body }) =>
  notePickedUp(
    context,
    [member.id],
    body.eventIds ? { sequences: body.eventIds } : { after: 0, through: body.lastEventId },
  );
