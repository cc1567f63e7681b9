// A waiting mail is stored without its code, so that the database and its backups open no account.
import * as AccessCode from '../../models/AccessCode.js';
import * as Member from '../../models/Member.js';
import { hashSecret, newSecret } from '../../utils/secrets.js';

/** A second code on the same terms as a live one. Whatever voids a member's codes voids both. */
const createTwin = (context, codeHash) =>
  context.transact(async (tx) => {
    await Member.lockAll(tx.db);
    const original = await AccessCode.findLive(tx.db, codeHash, tx.clock.now());
    if (!original) return undefined;
    const code = newSecret();
    await AccessCode.insert(tx.db, { ...original, codeHash: hashSecret(code) });
    return code;
  });

/**
 * The text to send, or undefined if its code has died. Only the process that issued a code knows
 * it, so another process, or the same one after a restart, sends a twin.
 */
export async function textOf(context, { body, codeHash }) {
  if (!codeHash) return body;
  const code = context.unmailedCodes.get(codeHash) ?? (await createTwin(context, codeHash));
  context.unmailedCodes.set(codeHash, code);
  return code && body.replace('?code=\n', `?code=${code}\n`);
}
