// Staff manage dealerships, and owners their buying profile.
import { presentInvitation, presentUnmailedLinks } from '../presenters/accountPresenter.js';
import { presentPage } from '../presenters/common.js';
import {
  presentDealership,
  presentDealershipDetail,
  presentImport,
  presentListedDealership,
  presentProfile,
} from '../presenters/dealershipPresenter.js';
import * as dealerships from '../services/dealerships/index.js';

export const list = async (context, { query }) =>
  presentPage(await dealerships.listDealerships(context, query), presentListedDealership);

export const show = async (context, { params }) =>
  presentDealershipDetail(await dealerships.viewDealership(context, params.id));

export async function create(context, { member, body }) {
  const { dealership, invitation } = await dealerships.createDealership(context, member, body);
  return { ...presentDealership(dealership), ...presentInvitation(invitation) };
}

export const importFile = async (context, { member, query, request }) =>
  presentImport(await dealerships.importDealerships(context, member, request.body ?? '', query));

export const countInvitations = async (context) => ({
  count: await dealerships.countAwaitedOwners(context),
});

export async function resendAll(context, { member, body }) {
  const invitations = await dealerships.resendInvitations(context, member, body.count);
  return { count: invitations.length, links: presentUnmailedLinks(invitations) };
}

export async function edit(context, { member, params, body }) {
  await dealerships.editDealership(context, member, params.id, body);
  return show(context, { params });
}

export async function changeStatus(context, { member, params, body }) {
  await dealerships.changeDealershipStatus(
    context,
    member,
    params.id,
    body.status,
    body.seenStatus,
  );
  return show(context, { params });
}

export const showProfile = async (context, { member }) =>
  presentProfile(await dealerships.findDealership(context, member.dealershipId));

export const replaceProfile = async (context, { member, body }) =>
  presentProfile(await dealerships.editDealership(context, member, member.dealershipId, body));
