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

/** A list's error, unless its rows are there and the offline banner already says that they are old. */
export const errorToShow = ({ items, error }, offline) =>
  offline && items.length > 0 ? undefined : error;
