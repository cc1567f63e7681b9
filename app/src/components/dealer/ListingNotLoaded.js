// Stands in for a listing that the device does not hold: loading, failed, or gone.
import { useNavigation } from '@react-navigation/native';
import SearchX from 'lucide-react-native/icons/search-x';
import EmptyState from '../feedback/EmptyState';
import ErrorState from '../feedback/ErrorState';
import Skeleton, { SkeletonCards } from '../feedback/Skeleton';
import Screen from '../layout/Screen';

// An address with a mangled id is refused as invalid.
const MISSING = ['not_found', 'invalid'];

export default function ListingNotLoaded({ error, onRetry }) {
  const navigation = useNavigation();
  const openNew = () => navigation.popTo('Tabs', { screen: 'New' });

  if (!error) {
    return (
      <Screen>
        <Skeleton height={220} />
        <SkeletonCards count={2} />
      </Screen>
    );
  }

  return (
    <Screen>
      {MISSING.includes(error.code) ? (
        <EmptyState
          icon={SearchX}
          title="This car is not available"
          hint="It closed a while ago, or it is outside your buying area."
          action={{ title: 'See new cars', onPress: openNew }}
        />
      ) : (
        <ErrorState error={error} onRetry={onRetry} />
      )}
    </Screen>
  );
}
