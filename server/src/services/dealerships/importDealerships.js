// Creates the dealerships of a spreadsheet's good rows, and says what is wrong with each other row.
import { licenceKeyOf } from '@dealer-car-buying/rules/dealerships';
import * as Dealership from '../../models/Dealership.js';
import * as Member from '../../models/Member.js';
import { inShortSlices } from '../../utils/inSlices.js';
import { isEmailTakenBy, lockAccounts } from '../accounts/index.js';
import { routeOpenListings } from '../listings/index.js';
import { addDealership } from './dealerships.js';
import { readDealershipFile } from './readDealershipFile.js';

/** Marks each row that repeats the licence or the owner of a good row above it. */
function markRepeats(rows) {
  const [licences, emails] = [new Map(), new Map()];
  for (const row of rows.filter(({ problem }) => !problem)) {
    const [licence, email] = [licenceKeyOf(row.values.licenceNumber), row.values.ownerEmail];
    if (licences.has(licence)) {
      row.problem = `Duplicate: line ${licences.get(licence)} has the same licence`;
      row.isDuplicate = true;
    } else if (emails.has(email)) {
      row.problem = `Line ${emails.get(email)} has the same owner email. An email can join one dealership`;
    } else {
      licences.set(licence, row.line);
      emails.set(email, row.line);
    }
  }
}

async function findClash({ db }, { licenceNumber, ownerEmail }) {
  // A closed one counts here, so that importing an old file again does not bring it back.
  const [holder] = await Dealership.listByLicence(db, licenceNumber);
  if (holder) {
    const closed = holder.status === 'closed' ? ', which is closed,' : '';
    const problem = `Duplicate: ${holder.name}${closed} already has this licence`;
    return { problem, isDuplicate: true };
  }
  if (isEmailTakenBy(await Member.findActiveByEmail(db, ownerEmail))) {
    return { problem: `${ownerEmail} already has an account` };
  }
  const invited = await Member.findInvitedOwner(db, ownerEmail);
  return (
    invited && { problem: `${ownerEmail} is already invited to own ${invited.dealershipName}` }
  );
}

async function checkRows(context, rows) {
  const checked = [];
  for (const row of rows) checked.push({ ...row, ...(await findClash(context, row.values)) });
  return checked;
}

async function saveRows(tx, admin, rows) {
  await lockAccounts(tx, admin);
  const checked = await checkRows(tx, rows);
  const saved = checked.filter(({ problem }) => !problem);
  for (const row of saved) {
    Object.assign(row, await addDealership(tx, admin, row.values, { isShown: !tx.mailer }));
  }
  if (saved.length) await routeOpenListings(tx, ...saved.map(({ dealership }) => dealership));
  return checked;
}

/** Resolves to the rows. One that was saved has its `dealership` and `invitation`. */
export async function importDealerships(context, admin, bytes, { preview }) {
  const rows = await readDealershipFile(bytes);
  markRepeats(rows);
  const outcomes = rows.filter(({ problem }) => problem);
  const good = rows.filter(({ problem }) => !problem);
  await inShortSlices(good, async (slice) => {
    const save = (tx) => saveRows(tx, admin, slice);
    outcomes.push(...(await (preview ? checkRows(context, slice) : context.transact(save))));
  });
  return outcomes.sort((a, b) => a.line - b.line);
}
