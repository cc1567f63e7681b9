// Intake. Every action on a thread answers with the thread as it now is.
import { presentStatus, presentThread, presentThreads } from '../presenters/threadPresenter.js';
import * as actions from '../services/sellers/intakeActions.js';
import { listThreads, viewStatus, viewThread } from '../services/sellers/intakeViews.js';
import { addPictures, readPicture } from '../services/sellers/pictures.js';
import { findPracticePhone } from '../services/sellers/practice.js';
import { sendJpeg } from './photoController.js';
import { actingOnListing, replyWithListing } from './staffListingController.js';

const replyWithThread = async (context, phone) => presentThread(await viewThread(context, phone));

const actingOnThread =
  (useCase) =>
  async (context, { member, params, body }) => {
    const phone = params?.phone ?? body.from ?? (await findPracticePhone(context));
    await useCase(context, member, phone, body);
    return replyWithThread(context, phone);
  };

export const list = async (context, { query }) => presentThreads(await listThreads(context, query));

export const show = (context, { params }) => replyWithThread(context, params.phone);

export const status = async (context) => presentStatus(await viewStatus(context));

export const draft = async (context, { member, params }) =>
  replyWithListing(context, (await actions.draftFromThread(context, member, params.phone)).id);

export const downloadPicture = async (context, { params, query, response }) =>
  sendJpeg(response, await readPicture(context, params.id, query.size));

export const copyPictures = actingOnListing(addPictures);
export const reply = actingOnThread(actions.sendReply);
export const claim = actingOnThread(actions.claimThread);
export const release = actingOnThread(actions.releaseThread);
export const resolve = actingOnThread(actions.resolveThread);
export const close = actingOnThread(actions.closeThread);
export const startEnquiry = actingOnThread(actions.startAnotherEnquiry);
export const practise = actingOnThread(actions.sendPracticeText);
