// A member's flag on this device, which outlasts signing out. It is null until it has been read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';
import { FLAG_PREFIX } from '../../store/unsentWork';
import { useSession } from '../useSession';

export function useRemembered(name) {
  const key = `${FLAG_PREFIX}${useSession().me?.id}/${name}`;
  const [isSet, setIsSet] = useState(null);

  useEffect(() => {
    AsyncStorage.getItem(key).then((stored) => setIsSet(Boolean(stored)));
  }, [key]);

  const remember = () => {
    setIsSet(true);
    AsyncStorage.setItem(key, 'yes').catch(() => {});
  };
  return [isSet, remember];
}
