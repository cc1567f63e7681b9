// Signing in and out, and the member's own account.
import {
  presentLink,
  presentMe,
  presentOperator,
  presentSignIn,
} from '../presenters/accountPresenter.js';
import * as accounts from '../services/accounts/index.js';
import { recallBadge } from '../tuning/caches/badges.js';
import { addressOf } from '../utils/addresses.js';

const withAddress = ({ body, request }) => ({ ...body, address: addressOf(request) });

const viewWithBadge = async (context, member) => ({
  ...(await accounts.viewOwnAccount(context, member)),
  badge: await recallBadge(context, member),
  tokenHash: member.tokenHash,
});

/** Makes a handler of a use case that ends with the member signed in. */
const signingInBy = (useCase) => async (context, input) => {
  const { token, member } = await useCase(context, withAddress(input));
  return presentSignIn(token, await viewWithBadge(context, member));
};

export const showOperator = async (context) =>
  presentOperator(context, await accounts.needsFirstAdmin(context));

export const logIn = signingInBy(accounts.signIn);

export const activateAccount = signingInBy(accounts.activate);

export const showLink = async (context, input) =>
  presentLink(await accounts.checkLink(context, withAddress(input)));

export const setUp = signingInBy(accounts.setUpFirstAdmin);

export const askForReset = (context, input) => accounts.requestReset(context, withAddress(input));

export const logOut = (context, { member }) => accounts.signOut(context, member.tokenHash);

export const revoke = (context, { body }) => accounts.signOut(context, body.signOutKey);

export const showMe = async (context, { member }) =>
  presentMe(await viewWithBadge(context, member));

export async function editMe(context, { member, body }) {
  await accounts.editOwnAccount(context, member, body);
  return showMe(context, { member });
}

export const replaceOwnPassword = (context, input) =>
  accounts.changeOwnPassword(context, input.member, withAddress(input));
