// Drops dead codes, ended sign-ins and the counts of limits whose window has passed.
import * as AccessCode from '../../models/AccessCode.js';
import * as Allowance from '../../models/Allowance.js';
import * as Session from '../../models/Session.js';
import { IDLE_LIFE } from './sessions.js';

export async function forgetExpired({ db, clock }) {
  await AccessCode.removeExpired(db, clock.now());
  await Allowance.removeExpired(db, clock.now());
  await Session.removeUnusedSince(db, {
    dealer: clock.now() - IDLE_LIFE.dealer,
    staff: clock.now() - IDLE_LIFE.staff,
  });
}
