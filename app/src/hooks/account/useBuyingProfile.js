// The dealership's buying profile, and the call that replaces it.
import { useDispatch } from 'react-redux';
import { useBuyingProfileQuery, useReplaceBuyingProfileMutation } from '../../store/accountApi';
import { baseApi } from '../../store/baseApi';

export function useBuyingProfile() {
  const dispatch = useDispatch();
  const { data, error, refetch } = useBuyingProfileQuery();
  const [replace] = useReplaceBuyingProfileMutation();

  async function save(profile) {
    const saved = await replace(profile).unwrap();
    dispatch(baseApi.util.updateQueryData('buyingProfile', undefined, () => saved));
  }
  return { profile: data, error, refetch, save };
}
