// Signing in and out, and the member's own account.
import {
  presentLink,
  presentMe,
  presentOperator,
  presentSignIn,
} from '../presenters/accountPresenter.js';
import { needsFirstAdmin, setUpFirstAdmin } from '../services/accounts/firstAdmin.js';
import { activate, checkLink } from '../services/accounts/invitations.js';
import { editOwnAccount, viewOwnAccount } from '../services/accounts/ownAccount.js';
import { changeOwnPassword, requestReset } from '../services/accounts/passwords.js';
import { signIn, signOut } from '../services/accounts/sessions.js';
import { recallBadge } from '../tuning/caches/badges.js';
import { addressOf } from '../utils/addresses.js';

const withAddress = ({ body, request }) => ({ ...body, address: addressOf(request) });

const viewWithBadge = async (context, member) => ({
  ...(await viewOwnAccount(context, member)),
  badge: await recallBadge(context, member),
  tokenHash: member.tokenHash,
});

/** Makes a handler of a use case that ends with the member signed in. */
const signingInBy = (useCase) => async (context, input) => {
  const { token, member } = await useCase(context, withAddress(input));
  return presentSignIn(token, await viewWithBadge(context, member));
};

export const showOperator = async (context) =>
  presentOperator(context, await needsFirstAdmin(context));

export const logIn = signingInBy(signIn);

export const activateAccount = signingInBy(activate);

export const showLink = async (context, input) =>
  presentLink(await checkLink(context, withAddress(input)));

export const setUp = signingInBy(setUpFirstAdmin);

export const askForReset = (context, input) => requestReset(context, withAddress(input));

export const logOut = (context, { member }) => signOut(context, member.tokenHash);

export const revoke = (context, { body }) => signOut(context, body.signOutKey);

export const showMe = async (context, { member }) =>
  presentMe(await viewWithBadge(context, member));

export async function editMe(context, { member, body }) {
  await editOwnAccount(context, member, body);
  return showMe(context, { member });
}

export const replaceOwnPassword = (context, input) =>
  changeOwnPassword(context, input.member, withAddress(input));
