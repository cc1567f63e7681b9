// Builds a reply from pieces that are JSON already, so that what many viewers share is written once.

/** The JSON of an object with some `fields`, and further ones that are `written` as `"name":value`. */
export const joinJson = (fields, written) => `${JSON.stringify(fields).slice(0, -1)},${written}}`;

/**
 * Makes the function that writes the fields of `present(row)`, and remembers them for as long as the
 * row lives. A row's facts never change: a newer version is another object.
 */
export function writeOnce(present) {
  const written = new WeakMap();
  return (row) => {
    if (!written.has(row)) written.set(row, JSON.stringify(present(row)).slice(1, -1));
    return written.get(row);
  };
}
