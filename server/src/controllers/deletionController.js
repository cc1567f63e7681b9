// Asking for an account to be deleted, and deleting it.
import { presentDeletionRequest } from '../presenters/accountPresenter.js';
import {
  deleteAccount,
  listDeletionRequests,
  setDeletionAsked,
} from '../services/accounts/index.js';
import { showMe } from './authController.js';

const settingAsked =
  (isAsked) =>
  async (context, { member }) => {
    await setDeletionAsked(context, member, isAsked);
    return showMe(context, { member });
  };

export const ask = settingAsked(true);
export const takeBack = settingAsked(false);

export const list = async (context) => ({
  items: (await listDeletionRequests(context)).map(presentDeletionRequest),
  nextCursor: null,
});

export const complete = (context, { member, params }) => deleteAccount(context, member, params.id);
