// Recognises the errors of a database, disk or store that is down or full. They are not bugs.

const SYSTEM = /^E(CONN\w+|PIPE|TIMEDOUT|NOTFOUND|AI_AGAIN|(HOST|NET)UNREACH|NOSPC|DQUOT|IO|ROFS)$/;
const SQLITE = /^SQLITE_(FULL|IOERR|BUSY|READONLY|CANTOPEN)/;
// Connection, resources, shutdown or time-out, and I/O by class; then read-only and idle too long.
const POSTGRES = /^((08|53|57|58)\w{3}|25006|25P03)$/;
// The PostgreSQL driver's own errors have no code.
const DRIVER = /^(Connection terminated|timeout exceeded|Query read timeout|Client .* queryable)/;

/** What an adapter throws when the service behind it fails. */
export class OutageError extends Error {}

export const isOutage = (error) =>
  error instanceof OutageError ||
  [SYSTEM, SQLITE, POSTGRES].some((codes) => codes.test(error.code)) ||
  DRIVER.test(error.message);
