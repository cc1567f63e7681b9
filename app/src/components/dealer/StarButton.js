// Puts a car on the dealership's shortlist, or takes it off.
import Star from 'lucide-react-native/icons/star';
import { COLORS } from '../../constants/theme';
import { useCarChanges } from '../../hooks/dealer/useCarChanges';
import CaptionedButton from './CaptionedButton';

export default function StarButton({ listing, label, offline, guardKey = '' }) {
  const { toggleStar } = useCarChanges();

  return (
    <CaptionedButton
      icon={Star}
      caption="Star"
      label={label}
      fill={listing.starred ? COLORS.star : undefined}
      disabled={offline}
      guardKey={`${guardKey} ${listing.starred}`}
      onPress={() => toggleStar(listing)}
    />
  );
}
