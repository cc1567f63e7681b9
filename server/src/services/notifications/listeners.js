// The open event streams of one process, and whether each may still be written to.
import { hasAccess } from '@dealer-car-buying/rules/roles';
import * as Session from '../../models/Session.js';

export const STREAMS_PER_SLICE = 100;

/** Those of the streams whose push token another member has since claimed. */
export async function listTakenOver({ db }, streams) {
  const inDoubt = streams.filter(
    ({ pushToken, member }) => pushToken && pushToken !== member.pushToken,
  );
  const holders = await Session.listHolders(
    db,
    inDoubt.map(({ pushToken }) => pushToken),
  );
  return inDoubt.filter(({ pushToken, member }) =>
    holders.some((holder) => holder.pushToken === pushToken && holder.memberId !== member.id),
  );
}

/** Ends the streams that have lost access, and gives the rest, each with its member read afresh. */
export async function keepAllowed(context, streams) {
  const tokenHashes = streams.map(({ member }) => member.tokenHash);
  const members = await Session.findMembers(context.db, tokenHashes);
  for (const [index, stream] of streams.entries()) {
    if (hasAccess(members[index])) stream.member = members[index];
    else stream.channel.end();
  }
  for (const { channel } of await listTakenOver(context, streams)) channel.end();
  return streams.filter(({ channel }) => channel.isOpen());
}
