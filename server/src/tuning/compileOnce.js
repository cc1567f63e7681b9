// Lets a hot query skip Kysely's builder, and PostgreSQL's parser, after its first run.
import { sql } from 'kysely';

class Slot {
  constructor(name) {
    this.name = name;
  }
}

const slots = new Proxy({}, { get: (_, name) => sql`${new Slot(name)}` });
const statementNames = new Map();

export const statementNameOf = (text) => statementNames.get(text);

/**
 * Takes `(db, slots) => query`, where `slots.anyName` stands for a value, and gives
 * `(db, values) => rows`. The query's shape must not depend on the values.
 */
export function compileOnce(build) {
  const compiledByDialect = new WeakMap();
  return async (db, values) => {
    const executor = db.getExecutor();
    let compiled = compiledByDialect.get(executor.adapter);
    if (!compiled) {
      compiled = build(db, slots).compile();
      compiledByDialect.set(executor.adapter, compiled);
      if (!statementNames.has(compiled.sql))
        statementNames.set(compiled.sql, `q${statementNames.size}`);
    }
    const parameters = compiled.parameters.map((value) =>
      value instanceof Slot ? values[value.name] : value,
    );
    return (await executor.executeQuery({ ...compiled, parameters })).rows;
  };
}
