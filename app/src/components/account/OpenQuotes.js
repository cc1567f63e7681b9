// The open quotes that a member entered, which bind the dealership even once that member has gone.
import {
  carTitle,
  formatCount,
  formatDollars,
  formatMoment,
} from '@dealer-car-buying/rules/formats';
import { StyleSheet, Text, View } from 'react-native';
import { SPACING, TEXT } from '../../constants/theme';
import { useOpenQuotesOf } from '../../hooks/account/useMembers';
import Banner from '../feedback/Banner';
import FailureBanner from '../feedback/FailureBanner';

export default function OpenQuotes({ member }) {
  const { data, error, refetch } = useOpenQuotesOf(member.id);

  if (error) return <FailureBanner error={error} onRetry={refetch} />;
  if (!data) return <Text style={TEXT.secondary}>Looking for their open quotes…</Text>;
  if (!data.items.length) return <Text style={TEXT.secondary}>They have no open quotes.</Text>;
  const count = formatCount(data.items.length, 'open quote');

  return (
    <>
      <Banner
        rounded
        message={`${data.nextCursor ? 'More than ' : ''}${count} by ${member.displayName}`}
        detail="A quote still binds your dealership after its author is removed. You can follow each one, or ask to withdraw it, in My Quotes."
      />
      <View role="list" style={styles.list}>
        {data.items.map((car) => (
          <View key={car.id} role="listitem">
            <Text style={TEXT.value}>
              {formatDollars(car.myQuote.amount)} · {carTitle(car)}
            </Text>
            <Text style={TEXT.secondary}>
              {car.registration} · closes {formatMoment(car.closesAt)}
            </Text>
          </View>
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({ list: { gap: SPACING.sm } });
