// A buying profile as a form holds it, and in words.
import { PROFILE_FIELDS } from '@dealer-car-buying/rules/routing';
import { STATE_CODES } from '@dealer-car-buying/rules/states';
import { BODY_TYPES } from '@dealer-car-buying/rules/vehicles';

/** Moves a make that was typed but not yet added into `makes`, so that saving does not lose it. */
export const withTypedMake = ({ otherMake, ...values }) => ({
  ...values,
  makes: otherMake.trim() ? [...values.makes, otherMake] : values.makes,
});

export const describeProfile = ({ states, bodyTypes, makes }) => ({
  states: states.length === STATE_CODES.length ? 'All states' : states.join(', '),
  bodyTypes: bodyTypes.length === BODY_TYPES.length ? 'All body types' : bodyTypes.join(', '),
  makes: makes.join(', ') || 'Any make',
});

const without = (list, others) => list.filter((entry) => !others.includes(entry));

/** `theirs`, with what `mine` added to `base` and without what it took away. */
export const mergeProfiles = (base, mine, theirs) =>
  Object.fromEntries(
    Object.keys(PROFILE_FIELDS).map((name) => {
      const kept = without(theirs[name], without(base[name], mine[name]));
      return [name, [...kept, ...without(mine[name], [...base[name], ...kept])]];
    }),
  );

/** `added NSW, Kia and removed Ute`, or nothing if the two buy the same. */
export function describeProfileChange(before, after) {
  const entriesOf = (profile) => Object.keys(PROFILE_FIELDS).flatMap((name) => profile[name]);
  const added = without(entriesOf(after), entriesOf(before)).join(', ');
  const removed = without(entriesOf(before), entriesOf(after)).join(', ');
  return [added && `added ${added}`, removed && `removed ${removed}`].filter(Boolean).join(' and ');
}
