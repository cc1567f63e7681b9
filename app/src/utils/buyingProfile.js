// A buying profile as a form holds it, and in words.

/** Moves a make that was typed but not yet added into `makes`, so that saving does not lose it. */
export const withTypedMake = ({ otherMake, ...values }) => ({
  ...values,
  makes: otherMake.trim() ? [...values.makes, otherMake] : values.makes,
});

export const describeProfile = ({ states, bodyTypes, makes }) => ({
  states: states.join(', '),
  bodyTypes: bodyTypes.join(', '),
  makes: makes.join(', ') || 'Any make',
});
