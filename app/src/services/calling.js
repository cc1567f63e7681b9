// Opens the phone's dialler.
import { openURL } from 'expo-linking';
import { copyText } from './clipboard';

/** The props of a control that calls `phone`. A tablet that cannot call copies the number. */
export const callingProps = (phone) => ({
  role: 'link',
  onPress: () => openURL(`tel:${phone}`).catch(() => copyText(phone, 'Phone number')),
});
