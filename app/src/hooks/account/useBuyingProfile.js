// The dealership's buying profile, and the call that replaces it.
import { useBuyingProfileQuery, useReplaceBuyingProfileMutation } from '../../store/accountApi';

export function useBuyingProfile() {
  const { data, error, refetch } = useBuyingProfileQuery();
  const [replace] = useReplaceBuyingProfileMutation();
  return { profile: data, error, refetch, save: (profile) => replace(profile).unwrap() };
}
