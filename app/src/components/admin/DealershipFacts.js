// A dealership's name and status, then its details and what it buys.
import { formatMoment } from '@dealer-car-buying/rules/formats';
import Ban from 'lucide-react-native/icons/ban';
import Car from 'lucide-react-native/icons/car';
import IdCard from 'lucide-react-native/icons/id-card';
import MapPin from 'lucide-react-native/icons/map-pin';
import Phone from 'lucide-react-native/icons/phone';
import { TEXT } from '../../constants/theme';
import { describeProfile } from '../../utils/buyingProfile';
import { joinFacts } from '../../utils/joinFacts';
import DealershipName from '../display/DealershipName';
import IconRow from '../display/IconRow';
import Pill from '../display/Pill';

export default function DealershipFacts({ dealership }) {
  const { name, status, licenceNumber, phone, closedAt } = dealership;
  const { states, bodyTypes, makes } = describeProfile(dealership);

  return (
    <>
      <DealershipName name={name} status={status} textStyle={TEXT.title} />
      {dealership.neverSignedIn && <Pill label="Never signed in" tone="amber" />}
      <IconRow icon={IdCard}>{licenceNumber}</IconRow>
      {phone ? <IconRow icon={Phone}>{phone}</IconRow> : null}
      <IconRow icon={MapPin}>{states}</IconRow>
      <IconRow icon={Car}>{joinFacts(bodyTypes, makes)}</IconRow>
      {closedAt ? <IconRow icon={Ban}>{`Closed on ${formatMoment(closedAt)}`}</IconRow> : null}
    </>
  );
}
