// Intake. Every action on a thread answers with the thread as it now is.
import { shownStatus } from '@dealer-car-buying/rules/textDelivery';
import {
  presentStatus,
  presentTexts,
  presentThread,
  presentThreads,
} from '../presenters/threadPresenter.js';
import { addPictures, draftFromThread, refilePicture } from '../services/sellers/drafts.js';
import * as actions from '../services/sellers/intakeActions.js';
import { listTexts, listThreads, viewStatus, viewThread } from '../services/sellers/intakeViews.js';
import { confirmText, sendTextAgain } from '../services/sellers/outcomes.js';
import { readPicture } from '../services/sellers/pictures.js';
import { sendPracticeText } from '../services/sellers/practice.js';
import { sendJpeg } from './photoController.js';
import { actingOnListing, replyWithListing } from './staffListingController.js';

const replyWithThread = async (context, phone) => presentThread(await viewThread(context, phone));

const actingOnThread =
  (useCase) =>
  async (context, { member, params, body }) => {
    await useCase(context, member, params.phone, { ...params, ...body });
    return replyWithThread(context, params.phone);
  };

export const list = async (context, { query }) => presentThreads(await listThreads(context, query));

export const show = (context, { params }) => replyWithThread(context, params.phone);

export const status = async (context) => presentStatus(await viewStatus(context));

export const olderTexts = async (context, { params, query }) =>
  presentTexts(await listTexts(context, params.phone, query.cursor));

export const draft = async (context, { member, params, body }) =>
  replyWithListing(context, (await draftFromThread(context, member, params.phone, body)).id);

export const filePicture = async (context, { params, body }) =>
  replyWithThread(context, await refilePicture(context, params.id, body));

export const practise = async (context, { member, body }) =>
  replyWithThread(context, await sendPracticeText(context, member, body));

export const downloadPicture = async (context, { params, query, response }) =>
  sendJpeg(response, await readPicture(context, params.id, query.size));

export const copyPictures = actingOnListing(addPictures);
export const reply = actingOnThread(actions.sendReply);
export const claim = actingOnThread(actions.claimThread);
export const release = actingOnThread(actions.releaseThread);
export const resolve = actingOnThread(actions.resolveThread);
export const close = actingOnThread(actions.closeThread);
export const startCar = actingOnThread(actions.startAnotherCar);
export const dropCar = actingOnThread(actions.dropCar);
export const steerQuestions = actingOnThread(actions.steerQuestions);
export const setConsent = actingOnThread(actions.setConsent);

const actingOnText =
  (useCase) =>
  async (context, { params }) => {
    const text = await useCase(context, params.id);
    return { id: text.id, status: shownStatus(text) };
  };

export const sendAgain = actingOnText(sendTextAgain);

export const confirm = actingOnText(confirmText);
