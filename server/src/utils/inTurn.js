// Runs work one at a time for each key, within this process.

/** Runs `work` once all earlier work for `key` has settled. `turns` is a Map of the busy keys. */
export async function inTurn(turns, key, work) {
  const turn = (turns.get(key) ?? Promise.resolve()).then(work, work);
  turns.set(key, turn);
  try {
    return await turn;
  } finally {
    if (turns.get(key) === turn) turns.delete(key);
  }
}
