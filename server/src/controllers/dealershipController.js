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
import { changeDealershipStatus } from '../services/dealerships/changeStatus.js';
import {
  createDealership,
  editDealership,
  findDealership,
  listDealerships,
  viewDealership,
} from '../services/dealerships/dealerships.js';
import { importDealerships } from '../services/dealerships/importDealerships.js';
import {
  countAwaitedOwners,
  resendInvitations,
} from '../services/dealerships/resendInvitations.js';

export const list = async (context, { query }) =>
  presentPage(await listDealerships(context, query), presentListedDealership);

export const show = async (context, { params }) =>
  presentDealershipDetail(await viewDealership(context, params.id));

export async function create(context, { member, body }) {
  const { dealership, invitation } = await createDealership(context, member, body);
  return { ...presentDealership(dealership), ...presentInvitation(invitation) };
}

export const importFile = async (context, { member, query, request }) =>
  presentImport(await importDealerships(context, member, request.body ?? '', query));

export const countInvitations = async (context) => ({ count: await countAwaitedOwners(context) });

export async function resendAll(context, { member, body }) {
  const invitations = await resendInvitations(context, member, body.count);
  return { count: invitations.length, links: presentUnmailedLinks(invitations) };
}

export async function edit(context, { member, params, body }) {
  await editDealership(context, member, params.id, body);
  return show(context, { params });
}

export async function changeStatus(context, { member, params, body }) {
  await changeDealershipStatus(context, member, params.id, body.status, body.seenStatus);
  return show(context, { params });
}

export const showProfile = async (context, { member }) =>
  presentProfile(await findDealership(context, member.dealershipId));

export const replaceProfile = async (context, { member, body }) =>
  presentProfile(await editDealership(context, member, member.dealershipId, body));
