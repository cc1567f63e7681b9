// Reduces anything thrown to its kind and its stack frames.

const STACK_FRAME = /^\s+at /;

/** A message can quote a seller's name, which no pattern would find, so the whole of it goes. */
export function withoutPersonalData(thrown) {
  const kind = thrown instanceof Error ? thrown.name : `Thrown ${typeof thrown}`;
  const frames = String(thrown?.stack ?? '')
    .replace(thrown?.message, '')
    .split('\n')
    .filter((line) => STACK_FRAME.test(line));

  return Object.assign(new Error(kind), { stack: [`Error: ${kind}`, ...frames].join('\n') });
}
