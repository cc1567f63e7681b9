// The entry point of sellers.
export { runCarTimers } from './carTimers.js';
export { addPictures, draftFromThread, refilePicture } from './drafts.js';
export { receiveText, receiveTextForLater, requireReadableLength } from './inbox.js';
export {
  claimThread,
  closeThread,
  dropCar,
  releaseThread,
  resolveThread,
  sendReply,
  setConsent,
  startAnotherCar,
  steerQuestions,
} from './intakeActions.js';
export { listTexts, listThreads, viewStatus, viewThread } from './intakeViews.js';
export {
  expectPictureMessage,
  forgetExpectedMessages,
  noteEmptyDownload,
  reportLostPictureMessage,
} from './lostPictures.js';
export { sendDueMenus, sendDueReminders } from './menus.js';
export { sendQueuedTexts } from './outbox.js';
export { confirmText, recordOutcome, sendTextAgain } from './outcomes.js';
export { readPicture } from './pictures.js';
export { sendPracticeText } from './practice.js';
export { readStoredPictureMessages, readStoredTexts } from './readTexts.js';
export * as sellerNews from './sellerNews.js';
