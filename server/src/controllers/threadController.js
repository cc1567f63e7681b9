// Intake. Every action on a thread answers with the thread as it now is.
import { shownStatus } from '@dealer-car-buying/rules/textDelivery';
import {
  presentStatus,
  presentTexts,
  presentThread,
  presentThreads,
} from '../presenters/threadPresenter.js';
import * as sellers from '../services/sellers/index.js';
import { sendJpeg } from './photoController.js';
import { actingOnListing, replyWithListing } from './staffListingController.js';

const replyWithThread = async (context, phone) =>
  presentThread(await sellers.viewThread(context, phone));

const actingOnThread =
  (useCase) =>
  async (context, { member, params, body }) => {
    await useCase(context, member, params.phone, { ...params, ...body });
    return replyWithThread(context, params.phone);
  };

export const list = async (context, { query }) =>
  presentThreads(await sellers.listThreads(context, query));

export const show = (context, { params }) => replyWithThread(context, params.phone);

export const status = async (context) => presentStatus(await sellers.viewStatus(context));

export const olderTexts = async (context, { params, query }) =>
  presentTexts(await sellers.listTexts(context, params.phone, query.cursor));

export const draft = async (context, { member, params, body }) =>
  replyWithListing(
    context,
    (await sellers.draftFromThread(context, member, params.phone, body)).id,
  );

export const filePicture = async (context, { params, body }) =>
  replyWithThread(context, await sellers.refilePicture(context, params.id, body));

export const practise = async (context, { member, body }) =>
  replyWithThread(context, await sellers.sendPracticeText(context, member, body));

export const downloadPicture = async (context, { params, query, response }) =>
  sendJpeg(response, await sellers.readPicture(context, params.id, query.size));

export const copyPictures = actingOnListing(sellers.addPictures);
export const reply = actingOnThread(sellers.sendReply);
export const claim = actingOnThread(sellers.claimThread);
export const release = actingOnThread(sellers.releaseThread);
export const resolve = actingOnThread(sellers.resolveThread);
export const close = actingOnThread(sellers.closeThread);
export const startCar = actingOnThread(sellers.startAnotherCar);
export const dropCar = actingOnThread(sellers.dropCar);
export const steerQuestions = actingOnThread(sellers.steerQuestions);
export const setConsent = actingOnThread(sellers.setConsent);

const actingOnText =
  (useCase) =>
  async (context, { params }) => {
    const text = await useCase(context, params.id);
    return { id: text.id, status: shownStatus(text) };
  };

export const sendAgain = actingOnText(sellers.sendTextAgain);

export const confirm = actingOnText(sellers.confirmText);
