// The failures that the app reports itself, in the shape of the server's refusals.

export const FAILURES = {
  timeout: { code: 'timeout', message: 'The server took too long to answer.' },
  unreachable: {
    code: 'unreachable',
    message: 'The server could not be reached. Check your connection.',
  },
  cancelled: { code: 'cancelled', message: 'The request was cancelled.' },
  unexpected: { code: 'unexpected', message: 'Something went wrong. Please try again.' },
};

/** True when no answer came, so that sending the same request again makes sense. */
export const isConnectionFailure = (error) => ['timeout', 'unreachable'].includes(error?.code);

/** True when the action may have been saved all the same: the server neither took nor refused it. */
export const leavesOutcomeUnknown = ({ code, status }) =>
  !status || status >= 500 || code === 'action_settled';

const capitalised = (words) => words[0].toUpperCase() + words.slice(1);

/** What is said of an action whose reply was lost. */
export const OUTCOME_WORDING = {
  unknown: (what) => `We can't tell yet whether ${what} was saved`,
  saved: (what) => `${capitalised(what)} was saved`,
  notSaved: (what) => `${capitalised(what)} was not saved`,
};

/** True when pressing again can help: no answer came, or the action turned out not to be saved. */
export const canRetry = (error) =>
  isConnectionFailure(error) || ['unknown_outcome', 'not_saved'].includes(error?.code);

/** A list's error, unless its rows are there and the offline banner already says that they are old. */
export const errorToShow = ({ items, error }, offline) =>
  offline && items.length > 0 ? undefined : error;

/** The subject under which actions on a listing wait for their outcome. An unsaved one has no id. */
export const subjectOfListing = (id) => `listing:${id ?? 'new'}`;
