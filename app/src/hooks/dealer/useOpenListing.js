// Opens a listing's detail. The function keeps its identity, so that memoised cards stay still.
import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

export function useOpenListing() {
  const navigation = useNavigation();
  return useCallback(({ id }) => navigation.navigate('ListingDetail', { id }), [navigation]);
}
