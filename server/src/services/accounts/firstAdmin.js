// Gives a server with no staff its first admin, and lets a locked-out admin back in.
import * as AccessCode from '../../models/AccessCode.js';
import * as Member from '../../models/Member.js';
import { OperatorError } from '../../utils/errors.js';
import { lockAccounts } from './access.js';
import { recordAccountEvent } from './auditTrail.js';
import { createCode, issueCode, redeemCode } from './codes.js';
import { insertMember } from './invitations.js';
import { startSession } from './sessions.js';

export const needsFirstAdmin = async ({ db }) => !(await Member.hasStaff(db));

/** Runs `work` only while there are no staff, however many processes start at once. */
const whileNoStaff = (context, work) =>
  context.transact(async (tx) => {
    await lockAccounts(tx);
    return (await needsFirstAdmin(tx)) ? work(tx) : null;
  });

async function addFirstAdmin(tx, { email, displayName, passwordHash }) {
  const admin = await insertMember(tx, { email, displayName, role: 'admin' });
  await Member.activate(tx.db, admin.id, passwordHash);
  await AccessCode.removeOfPurpose(tx.db, 'firstAdmin');
  await recordAccountEvent(tx, admin, 'member_joined', admin);
  return admin;
}

export async function createAdminFromSettings(context) {
  const { ADMIN_EMAIL: email, ADMIN_PASSWORD: password } = context.settings;
  if (!email || !(await needsFirstAdmin(context))) return;
  const passwordHash = await context.workers.hashPassword(password);
  await whileNoStaff(context, (tx) => addFirstAdmin(tx, { email, passwordHash }));
}

/** The link that creates the first admin, or null once there are staff. */
export const createFirstAdminLink = (context) =>
  whileNoStaff(context, async (tx) => (await createCode(tx, 'firstAdmin')).link);

export const setUpFirstAdmin = (context, input) =>
  redeemCode(context, ['firstAdmin'], input, async (tx, { passwordHash }) => {
    const admin = await addFirstAdmin(tx, { ...input, passwordHash });
    return startSession(tx, admin.id);
  });

/** A reset link for the admin with this email, which may be left out when there is only one. */
export const resetAdmin = (context, email) =>
  context.transact(async (tx) => {
    await lockAccounts(tx);
    const admins = await Member.listActiveAdmins(tx.db);
    if (!admins.length) {
      throw new OperatorError(
        'This database has no admin. Check DATA_DIR or DATABASE_URL, or start the server to create one.',
      );
    }
    const [admin, another] = admins.filter((each) => !email || each.email === email);
    if (!admin || another) {
      const emails = admins.map((each) => `\n  ${each.email}`).join('');
      throw new OperatorError(`Give the email of one of these admins:${emails}`);
    }
    await recordAccountEvent(tx, null, 'reset_issued', admin);
    return issueCode(tx, null, 'reset', admin);
  });
