// Owners manage their dealership's members, and admins manage staff and owners.
import {
  presentAuditEntry,
  presentInvitation,
  presentListedMember,
  presentMember,
  presentRemoval,
} from '../presenters/accountPresenter.js';
import { presentPage } from '../presenters/common.js';
import * as accounts from '../services/accounts/index.js';

const presentWithLink = (issued) => ({
  ...presentMember(issued.member),
  ...presentInvitation(issued),
});

/** `placeOf` gives the new member's `{ dealershipId, role }` from the request. */
const inviting = (placeOf) => async (context, input) =>
  presentWithLink(
    await accounts.inviteMember(context, input.member, { ...input.body, ...placeOf(input) }),
  );

export const list = async (context, { member, query }) =>
  presentPage(await accounts.listTeam(context, member, query.cursor), presentListedMember);

export const addManager = inviting(({ member }) => ({
  dealershipId: member.dealershipId,
  role: 'manager',
}));

export const addOwner = inviting(({ params }) => ({ dealershipId: params.id, role: 'owner' }));

export const addStaff = inviting(({ body }) => ({ role: body.isAdmin ? 'admin' : 'staff' }));

export const limit = async (context, { member, params, body }) =>
  presentMember(await accounts.limitQuotes(context, member, params.id, body));

export const resend = async (context, { member, params }) =>
  presentWithLink(await accounts.resendInvitation(context, member, params.id));

export const resetLink = async (context, { member, params }) =>
  presentWithLink(await accounts.issueResetLink(context, member, params.id));

export const showRemoval = async (context, { member, params }) =>
  presentRemoval(await accounts.previewRemoval(context, member, params.id));

export async function remove(context, { member: actor, params, query }) {
  const { member, effects } = await accounts.removeMember(context, actor, params.id, query.version);
  return { ...presentMember(member), removal: effects && presentRemoval(effects) };
}

export const listAudit = async (context, { query }) =>
  presentPage(await accounts.listAuditTrail(context, query), presentAuditEntry);
