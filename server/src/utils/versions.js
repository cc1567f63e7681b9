// Compares release numbers such as 1.10.0.

export const RELEASE_NUMBER = /^\d{1,5}\.\d{1,5}\.\d{1,5}$/;

/** False for anything that is not a release number. */
export const isOlderThan = (version, other) =>
  RELEASE_NUMBER.test(version) && version.localeCompare(other, 'en', { numeric: true }) < 0;
