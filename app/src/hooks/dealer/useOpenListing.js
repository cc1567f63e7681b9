// Opens a listing's detail. The function keeps its identity, so that memoised cards stay still.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** `from` names the list that "Next car" is to follow, when that is not New. */
export function useOpenListing(from) {
  const navigation = useNavigation();
  return useCallback(
    ({ id }) => navigation.navigate('ListingDetail', { id, ...(from && { from }) }),
    [navigation, from],
  );
}
