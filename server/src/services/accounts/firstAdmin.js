// Gives a server with no staff its first admin.
import * as Member from '../../models/Member.js';

export async function createAdminFromSettings(context) {
  const { ADMIN_EMAIL: email, ADMIN_PASSWORD: password } = context.settings;
  if (!email || (await Member.hasStaff(context.db))) return;
  const passwordHash = await context.workers.hashPassword(password);
  await context.transact(async ({ db, clock }) => {
    const { id } = await Member.insert(db, {
      email,
      displayName: email.split('@')[0],
      role: 'admin',
      createdAt: clock.now(),
    });
    await Member.activate(db, id, passwordHash);
  });
}
