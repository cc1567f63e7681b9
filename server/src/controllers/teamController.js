// Owners manage their dealership's members, and admins manage staff and owners.
import { presentInvitation, presentMember } from '../presenters/accountPresenter.js';
import { presentPage } from '../presenters/common.js';
import {
  inviteMember,
  issueResetLink,
  listTeam,
  removeMember,
  resendInvitation,
} from '../services/accounts/team.js';

const presentWithLink = (issued) => ({
  ...presentMember(issued.member),
  ...presentInvitation(issued),
});

/** `placeOf` gives the new member's `{ dealershipId, role }` from the request. */
const inviting = (placeOf) => async (context, input) =>
  presentWithLink(await inviteMember(context, input.member, { ...input.body, ...placeOf(input) }));

export const list = async (context, { member, query }) =>
  presentPage(await listTeam(context, member, query.cursor), presentMember);

export const addManager = inviting(({ member }) => ({
  dealershipId: member.dealershipId,
  role: 'manager',
}));

export const addOwner = inviting(({ params }) => ({ dealershipId: params.id, role: 'owner' }));

export const addStaff = inviting(({ body }) => ({ role: body.isAdmin ? 'admin' : 'staff' }));

export const resend = async (context, { member, params }) =>
  presentWithLink(await resendInvitation(context, member, params.id));

export const resetLink = async (context, { member, params }) =>
  presentWithLink(await issueResetLink(context, member, params.id));

export const remove = async (context, { member, params }) =>
  presentMember(await removeMember(context, member, params.id));
