// Drops dead codes and the counts of limits whose window has passed.
import * as AccessCode from '../../models/AccessCode.js';
import * as Allowance from '../../models/Allowance.js';

export async function forgetExpired({ db, clock }) {
  await AccessCode.removeExpired(db, clock.now());
  await Allowance.removeExpired(db, clock.now());
}
