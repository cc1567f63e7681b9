// Android's "Stay connected". Gives null on a device that cannot.
import { useEffect, useState } from 'react';
import { askPermission } from '../../services/push/notifier';
import { stayConnected } from '../../services/push/stayConnected';
import { useSession } from '../useSession';

const REFUSED = { message: 'This phone would not let the app stay connected. Try again.' };

export function useStayConnected() {
  const { me } = useSession();
  const [isOn, setIsOn] = useState(null);
  const [failure, setFailure] = useState(null);

  useEffect(() => {
    stayConnected?.isOn().then(setIsOn, () => setIsOn(false));
  }, []);

  async function change(wanted) {
    setIsOn(wanted);
    setFailure(null);
    try {
      await (wanted ? stayConnected.turnOn(me.id) : stayConnected.turnOff());
    } catch {
      setIsOn(false);
      setFailure(REFUSED);
      return;
    }
    // Without permission the service would run and show nothing.
    if (wanted) await askPermission().catch(() => {});
  }

  return stayConnected && { isOn, failure, change };
}
