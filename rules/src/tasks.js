// Why a thread is before staff. A task ends through its own remedy, or when staff close it.

/** Each kind's label, most pressing first. */
export const TASK_KINDS = {
  choiceInDoubt: 'Texted again after choosing. Read it before you record acceptance',
  wantsToWithdraw: 'Wants to withdraw',
  withdrawalAnswer: 'Answered whether to withdraw',
  maybeStop: 'May want our texts to stop. Automatic texts are paused',
  optedOut: 'Opted out of texts while their car is listed',
  lateChoice: 'Their choice came after the listing closed',
  sendFailed: 'A text could not be delivered',
  sendUnknown: "We can't tell whether a text went. Send it again, or confirm it",
  unclearChoice: 'Replied to the offers, but not with a clear choice',
  dealerSilent: 'Says that the dealer has not called',
  changedFact: 'Gave a detail that differs from the listing',
  listingRequest: 'Asked for a change to the listing',
  secondThoughts: 'Is having second thoughts',
  wantsCall: 'Would like a call',
  whichCar: 'Sent a different rego or model, and has yet to say whether it is a second car',
  question: 'Asked a question',
  fragment: 'Part of a long text is missing',
  badPicture: 'Sent an attachment that could not be opened',
  mmsLost: 'A picture message came, but its content never did. Ask for it again',
  tooManyPictures: 'A message had too many pictures, and the last were not kept',
  unreadText: 'A text could not be read by the server. Read it yourself',
  cannotText: 'Not an Australian mobile, so it cannot be texted',
  tooManyReplies: "Reached the day's limit of automatic replies",
  unclear: 'An answer could not be read',
  message: 'Sent a message',
  vinPhoto: 'Sent a photo of the VIN. Type it into the listing',
  pictures: 'Sent pictures',
  needsPhotos: 'Needs photos, which cannot arrive by text. Arrange them with the seller',
  readyForDraft: 'Ready for a draft',
};

/** The kinds whose remedy is a reply from staff. */
export const ANSWERED_BY_REPLY = ['question', 'message', 'unclear', 'fragment', 'unclearChoice'];

/** Whether the seller wants a listing withdrawn. A wish that names no car could be for any. */
export const asksToWithdraw = (tasks, listingId) =>
  tasks.some(
    (task) => task.kind === 'wantsToWithdraw' && (task.listingId === listingId || !task.carId),
  );

const ORDER = Object.keys(TASK_KINDS);

/** Sorts tasks with the most pressing first. */
export const byUrgency = (a, b) => ORDER.indexOf(a.kind) - ORDER.indexOf(b.kind);
