// The rest of a thread: every car of this seller, and the less common actions.
import { formatPhone } from '@dealer-car-buying/rules/formats';
import Car from 'lucide-react-native/icons/car';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Copy from 'lucide-react-native/icons/copy';
import MessageSquareOff from 'lucide-react-native/icons/message-square-off';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import { View } from 'react-native';
import { copyText } from '../../services/clipboard';
import { canBeTexted, plateOf, sellerTitle } from '../../utils/threads';
import Sheet from '../feedback/Sheet';
import { CarStage } from './CarBar';
import OptionRow from './OptionRow';

export default function ThreadDetailsSheet({ thread, onClose, onShowCar, onAsk }) {
  const phone = formatPhone(thread.phone);
  const asking = (name) => () => onAsk(name);

  function copyPhone() {
    onClose();
    copyText(phone, 'Number');
  }

  return (
    <Sheet visible title={sellerTitle(thread)} onClose={onClose}>
      <View>
        {thread.cars.map((car) => (
          <OptionRow
            key={car.id}
            icon={Car}
            title={car.title}
            detail={plateOf(car)}
            aside={<CarStage car={car} />}
            onPress={() => onShowCar(car)}
          />
        ))}
        <OptionRow icon={Copy} title={`Copy ${phone}`} onPress={copyPhone} />
        {canBeTexted(thread) && (
          <>
            <OptionRow icon={CirclePlus} title="Start a second car" onPress={asking('startCar')} />
            <OptionRow
              icon={MessageSquareOff}
              title="Stop all texts"
              onPress={asking('stopTexts')}
            />
          </>
        )}
        {!thread.closed && (
          <OptionRow icon={ShieldBan} title="Close as spam" onPress={asking('close')} />
        )}
      </View>
    </Sheet>
  );
}
