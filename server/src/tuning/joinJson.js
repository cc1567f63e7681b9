// Builds a reply from pieces that are JSON already, so that what many viewers share is written once.

/** The JSON of an object that has some fields, with further `fields`. */
export const joinJson = (json, fields) => `${json.slice(0, -1)},${JSON.stringify(fields).slice(1)}`;

/**
 * Makes `(row) => JSON.stringify(present(row))`, remembered for as long as the row lives. A row from
 * the database is never changed: a newer version is another object.
 */
export function writeOnce(present) {
  const written = new WeakMap();
  return (row) => {
    if (!written.has(row)) written.set(row, JSON.stringify(present(row)));
    return written.get(row);
  };
}
