// Intake: the queues of sellers' threads, and on a wide screen the whole desk.
import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { useLayout } from '../../hooks/useLayout';
import IntakeDesk from './IntakeDesk';

export default function IntakeScreen({ navigation, route }) {
  const { wide } = useLayout();
  const phone = route.params?.phone;

  // Without room for it beside the queue, the open thread gets a screen of its own.
  useFocusEffect(
    useCallback(() => {
      if (wide || !phone) return;
      navigation.setParams({ phone: undefined });
      navigation.navigate('Thread', { phone });
    }, [wide, phone, navigation]),
  );

  const open = (next) =>
    wide ? navigation.setParams({ phone: next }) : navigation.navigate('Thread', { phone: next });

  return <IntakeDesk phone={phone} onOpen={open} />;
}
