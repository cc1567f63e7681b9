// SQLite's journal. A commit only appends to it, and its pages are copied to the database later.
import * as Storage from '../../models/Storage.js';

const PAGES_WORTH_COPYING = 1000;

/** Copies on another thread. A new car changes thousands of scattered pages, which takes a while. */
export const copyJournal = ({ db, workers, journalInTurn }) =>
  journalInTurn(async () => {
    const journal = await Storage.measureJournal(db);
    if (journal?.uncopiedPages >= PAGES_WORTH_COPYING) await workers.copyJournal(journal.file);
  });

/** Resolves to whether the old content of deleted rows is gone. It cannot go during a copy. */
export const emptyJournal = ({ db, journalInTurn }) =>
  journalInTurn(() => Storage.dropDeletedContent(db));
