// What the worker threads run.
import bcrypt from 'bcryptjs';
import Database from 'better-sqlite3';

export const hashPassword = ({ password, cost }) => bcrypt.hashSync(password, cost);

export const checkPassword = ({ password, hash }) => bcrypt.compareSync(password, hash);

/** A passive checkpoint holds up no reader and no writer. */
export function copyJournal(file) {
  const connection = new Database(file, { fileMustExist: true });
  try {
    connection.pragma('wal_checkpoint(passive)');
  } finally {
    connection.close();
  }
}
