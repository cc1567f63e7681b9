// What the server has learnt of its gateways, as JSON under a name. None of it is about a person.

/** A note's value, or an empty object. */
export async function read(db, name) {
  const note = await db
    .selectFrom('gatewayNotes')
    .select('value')
    .where('name', '=', name)
    .executeTakeFirst();
  return JSON.parse(note?.value ?? '{}');
}

export async function listStartingWith(db, prefix) {
  const notes = await db
    .selectFrom('gatewayNotes')
    .select('value')
    .where('name', 'like', `${prefix}%`)
    .execute();
  return notes.map(({ value }) => JSON.parse(value));
}

const upsert = (db, name, value, change) =>
  db
    .insertInto('gatewayNotes')
    .values({ name, value })
    .onConflict((conflict) => conflict.column('name').doUpdateSet(change));

export function write(db, name, note) {
  const value = JSON.stringify(note);
  return upsert(db, name, value, { value }).execute();
}

/** Reads a note and holds it until the transaction ends. No other lock may be taken after it. */
export async function lock(db, name) {
  const { value } = await upsert(db, name, '{}', { name }).returning('value').executeTakeFirst();
  return JSON.parse(value);
}
