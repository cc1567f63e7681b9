// The outcome of each action that was sent with an Action-Id. An action is `{ memberId, id }`.

const isAction = (action) => (where) => where.and(action);

/** Resolves to false, having changed nothing, if the action already has an outcome. */
export async function insert(db, action, { isSaved, at }) {
  const { numInsertedOrUpdatedRows } = await db
    .insertInto('actions')
    .values({ ...action, isSaved: Number(isSaved), at })
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirst();
  return numInsertedOrUpdatedRows > 0;
}

export const find = (db, action) =>
  db.selectFrom('actions').select('isSaved').where(isAction(action)).executeTakeFirst();

export const markNotSaved = (db, action) =>
  db.updateTable('actions').set({ isSaved: 0 }).where(isAction(action)).execute();

export const removeBefore = (db, time) => db.deleteFrom('actions').where('at', '<', time).execute();
