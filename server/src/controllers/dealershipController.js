// Staff manage dealerships, and owners their buying profile.
import { presentInvitation } from '../presenters/accountPresenter.js';
import { presentPage } from '../presenters/common.js';
import {
  presentDealership,
  presentDealershipDetail,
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

export const list = async (context, { query }) =>
  presentPage(await listDealerships(context, query), presentDealership);

export const show = async (context, { params }) =>
  presentDealershipDetail(await viewDealership(context, params.id));

export async function create(context, { member, body }) {
  const { dealership, invitation } = await createDealership(context, member, body);
  return { ...presentDealership(dealership), ...presentInvitation(invitation) };
}

export async function edit(context, { member, params, body }) {
  await editDealership(context, member, params.id, body);
  return show(context, { params });
}

export async function changeStatus(context, { member, params, body }) {
  await changeDealershipStatus(context, member, params.id, body.status);
  return show(context, { params });
}

export const showProfile = async (context, { member }) =>
  presentProfile(await findDealership(context, member.dealershipId));

export const replaceProfile = async (context, { member, body }) =>
  presentProfile(await editDealership(context, member, member.dealershipId, body));
