// better-sqlite3 builds each row's object in native code, which takes twice as long as doing it here.

/** Makes `(parameters) => rows` for a statement that reads, with the result of its own `all`. */
export function readRowsOf(statement) {
  let names = [];
  let blank;
  function toRow(values) {
    // A migration, even in another process, can change what `select *` gives.
    if (values.length !== names.length) {
      names = statement.columns().map(({ name }) => name);
      blank = Object.fromEntries(names.map((name) => [name, null]));
    }
    const row = { ...blank };
    for (let index = 0; index < names.length; index++) row[names[index]] = values[index];
    return row;
  }
  return (parameters) => statement.raw().all(parameters).map(toRow);
}
