// Ties a call to its Action-Id, and answers an app that asks what became of one.
import { z } from 'zod';
import { runAction, settleAction } from '../services/actions.js';
import { refuseFields } from '../utils/errors.js';

export const actionId = z
  .string()
  .regex(/^[\w-]{8,64}$/, 'An Action-Id is 8 to 64 letters, digits, hyphens or underscores');

/** Runs a route's handler. A route that `recordsItsAction` is handed the action instead. */
export function handleWithAction(context, route, input) {
  const { member, request } = input;
  const id = request.headers['action-id'];
  if (!id || !member || route.method === 'get') return route.handler(context, input);
  const { error } = actionId.safeParse(id);
  if (error) refuseFields({ 'action-id': error.issues[0].message });

  const action = { memberId: member.id, id };
  if (route.recordsItsAction) return route.handler(context, { ...input, action });
  return runAction(context, action, (recording) => route.handler(recording, input));
}

export const settle = async (context, { member, params }) => ({
  saved: await settleAction(context, { memberId: member.id, id: params.id }),
});
