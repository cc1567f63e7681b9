// The rest of a thread: its facts, every listing of this seller, and the less common actions.
import { formatPhone } from '@dealer-car-buying/rules/formats';
import Car from 'lucide-react-native/icons/car';
import Check from 'lucide-react-native/icons/check';
import CirclePlus from 'lucide-react-native/icons/circle-plus';
import Copy from 'lucide-react-native/icons/copy';
import ShieldBan from 'lucide-react-native/icons/shield-ban';
import { View } from 'react-native';
import { copyText } from '../../services/clipboard';
import { canBeTexted, sellerTitle } from '../../utils/threads';
import Sheet from '../feedback/Sheet';
import ListingStatus from '../listings/ListingStatus';
import FactList from './FactList';
import OptionRow from './OptionRow';

export default function ThreadDetailsSheet({
  thread,
  visible,
  onClose,
  onOpenListing,
  onResolve,
  onAsk,
}) {
  const phone = formatPhone(thread.phone);
  const closing = (act) => () => {
    onClose();
    act();
  };

  return (
    <Sheet visible={visible} title={sellerTitle(thread)} onClose={onClose}>
      <FactList facts={thread.facts} />
      <View>
        {thread.listings.map(({ id, title, registration, status }) => (
          <OptionRow
            key={id}
            icon={Car}
            title={title}
            detail={registration !== title && registration}
            aside={<ListingStatus listing={{ status }} />}
            onPress={closing(() => onOpenListing(id))}
          />
        ))}
        <OptionRow
          icon={Copy}
          title={`Copy ${phone}`}
          onPress={closing(() => copyText(phone, 'Number'))}
        />
        {thread.queue === 'waiting' && (
          <OptionRow icon={Check} title="Mark as dealt with" onPress={closing(onResolve)} />
        )}
        {canBeTexted(thread) && (
          <OptionRow
            icon={CirclePlus}
            title="Start a second car"
            onPress={closing(() => onAsk('startEnquiry'))}
          />
        )}
        {!thread.closed && (
          <OptionRow
            icon={ShieldBan}
            title="Close as spam"
            onPress={closing(() => onAsk('close'))}
          />
        )}
      </View>
    </Sheet>
  );
}
