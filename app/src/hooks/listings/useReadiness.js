// How near the listing is to Publish, counting what is typed but not yet saved.
import { allows } from '@dealer-car-buying/rules/lifecycle';
import { publishChecklist, VERIFIED_FIELDS } from '@dealer-car-buying/rules/publishing';
import { useDebounced } from '../useDebounced';
import { useMatches } from './useStaffListing';

export function useReadiness(listing, { values, changed }) {
  const isDraft = allows(listing?.status ?? 'draft', 'editFacts');
  const make = useDebounced(values.make);
  const matches = useMatches(isDraft ? { ...values, make } : {});
  const isVerified =
    listing?.status === 'verified' && !changed.some(({ key }) => VERIFIED_FIELDS.includes(key));
  const checklist = [
    ...publishChecklist(values, values.seller, listing?.photos.length ?? 0),
    { key: 'verified', label: 'Verification', done: isVerified },
  ];

  return { isDraft, isVerified, checklist, matches };
}
