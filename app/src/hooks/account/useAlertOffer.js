// Offers a dealer, once, the ways to be reached while the app is closed.
import { useNavigation } from '@react-navigation/native';
import { useRemembered } from './useRemembered';
import { useStayConnected } from './useStayConnected';
import { useTexts } from './useTexts';

// An offer is not worth a request from every phone when an outage ends.
const ASKED_ONCE = { refetchOnReconnect: false, refetchOnMountOrArgChange: false };

/** Gives null if it has been answered, or if a way is on or none can be. Else `accept` and `dismiss`. */
export function useAlertOffer() {
  const navigation = useNavigation();
  const [isAnswered, dismiss] = useRemembered('alertOfferAnswered');
  const { texts } = useTexts({ skip: isAnswered !== false, ...ASKED_ONCE });
  const connection = useStayConnected();

  const hasAWay = connection || texts?.available;
  if (isAnswered !== false || !texts || !hasAWay || texts.phone || connection?.isOn) return null;
  return {
    dismiss,
    accept() {
      dismiss();
      navigation.navigate('Alerts');
    },
  };
}
