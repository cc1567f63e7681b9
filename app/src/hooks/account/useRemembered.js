// A flag that is kept on the device until sign-out. It is null until it has been read.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { useEffect, useState } from 'react';

export function useRemembered(key) {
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
