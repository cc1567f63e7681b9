// Lets an app whose reply was lost find out whether its action was saved. The outcome is written in
// the action's own transaction, so the two cannot disagree.
import { ACTION_MEMORY } from '@dealer-car-buying/rules/limits';
import * as Action from '../models/Action.js';
import { Refusal } from '../utils/errors.js';

/** Resolves to false if the action was already saved, or was settled as not saved. */
export const recordAction = ({ db, clock }, action) =>
  Action.insert(db, action, { isSaved: true, at: clock.now() });

/** Runs `run` with a context whose first transaction also records the action. */
export async function runAction(context, action, run) {
  let isRecorded = false;

  async function transact(work) {
    const result = await context.transact(async (tx) => {
      if (!isRecorded && !(await recordAction(tx, action))) throw new Refusal('action_settled');
      return work(tx);
    });
    isRecorded = true;
    return result;
  }

  try {
    const reply = await run({ ...context, transact, plainContext: context });
    // An action with nothing to change opens no transaction, and is still a success.
    if (!isRecorded) await transact(() => {});
    return reply;
  } catch (error) {
    // Some refusals come after a commit, such as the one that also sends the seller a fresh menu.
    if (isRecorded && error instanceof Refusal) await Action.markNotSaved(context.db, action);
    throw error;
  }
}

/** The context for work that comes before an action, and must not record it as saved. */
export const outsideAction = (context) => context.plainContext ?? context;

/** Resolves to whether the action was saved. If it was not, a copy still on its way is refused. */
export async function settleAction({ db, clock }, action) {
  await Action.insert(db, action, { isSaved: false, at: clock.now() });
  return Boolean((await Action.find(db, action)).isSaved);
}

export async function forgetOldActions({ db, clock }) {
  await Action.removeBefore(db, clock.now() - ACTION_MEMORY);
}
