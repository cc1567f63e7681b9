// Signing in and out, and the member's own account.
import { presentMe, presentSignIn } from '../presenters/accountPresenter.js';
import { activate } from '../services/accounts/invitations.js';
import { viewOwnAccount } from '../services/accounts/ownAccount.js';
import { signIn, signOut } from '../services/accounts/sessions.js';

const signingInBy =
  (useCase) =>
  async (context, { body }) => {
    const { token, member } = await useCase(context, body);
    return presentSignIn(token, await viewOwnAccount(context, member));
  };

export const withPassword = signingInBy(signIn);

export const withCode = signingInBy(activate);

export const endSession = (context, { member }) => signOut(context, member);

export const showMe = async (context, { member }) =>
  presentMe(await viewOwnAccount(context, member));
