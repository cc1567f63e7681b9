// How long to wait before trying again.

/** The wait after `attempts` failed tries: `first` after one, doubling up to `longest`. */
export const backOff = (attempts, { first, longest = Infinity }) =>
  Math.min(first * 2 ** (attempts - 1), longest);
