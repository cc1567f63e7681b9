// SQLite's journal. A commit only appends to it, and its pages are copied to the database later.
import * as Storage from '../../models/Storage.js';

const PAGES_WORTH_COPYING = 1000;
// Only a copy that leaves nothing behind flushes the file and lets the journal start over.
const MOST_ROUNDS = 4;

/** Copies on another thread. A new car changes thousands of scattered pages, which takes a while. */
export const copyJournal = ({ db, workers, journalInTurn }) =>
  journalInTurn(async () => {
    let journal = await Storage.measureJournal(db);
    if (!journal || journal.uncopiedPages < PAGES_WORTH_COPYING) return;
    for (let round = 0; round < MOST_ROUNDS && journal.uncopiedPages; round++) {
      await workers.copyJournal(journal.file);
      journal = await Storage.measureJournal(db);
    }
  });

/** Resolves to whether the old content of deleted rows is gone. It cannot go during a copy. */
export const emptyJournal = ({ db, journalInTurn }) =>
  journalInTurn(() => Storage.dropDeletedContent(db));
