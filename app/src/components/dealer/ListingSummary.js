// What a dealer prices from at a glance: the car, the asking price, the time and the competition.
import { carTitle, formatKilometres, formatMoment } from '@dealer-car-buying/rules/formats';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Gauge from 'lucide-react-native/icons/gauge';
import MapPin from 'lucide-react-native/icons/map-pin';
import Users from 'lucide-react-native/icons/users';
import { StyleSheet, Text, View } from 'react-native';
import { LAYOUT, SPACING, TEXT } from '../../constants/theme';
import { joinFacts } from '../../utils/joinFacts';
import IconRow from '../display/IconRow';
import AfterFirstDraw from '../layout/AfterFirstDraw';
import Card from '../layout/Card';
import { ConditionTiles } from './Condition';
import Figure from './Figure';
import TimeLeft from './TimeLeft';
import { describeBuild, describeDistance, describePlace, describeRivals } from './wording';

function KeyFacts({ listing, isOpen }) {
  const { closesAt, odometerKm, status } = listing;
  const ranItsWindow = status === 'open' || status === 'expired';

  return (
    <>
      <IconRow icon={Gauge} style={styles.fact}>
        {formatKilometres(odometerKm)}
      </IconRow>
      <IconRow icon={MapPin} style={styles.fact}>
        {joinFacts(describePlace(listing), describeDistance(listing))}
      </IconRow>
      <IconRow icon={Users} style={styles.fact}>
        {describeRivals(listing)}
      </IconRow>
      {ranItsWindow && (
        <IconRow icon={CalendarClock} style={styles.fact}>
          {`${isOpen ? 'Closes' : 'Closed'} ${formatMoment(closesAt)}`}
        </IconRow>
      )}
    </>
  );
}

export default function ListingSummary({ listing, isOpen, aside, children }) {
  const { askingPrice, closesAt } = listing;

  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <View style={styles.titles}>
          <Text role="heading" aria-level={2} style={TEXT.heading}>
            {carTitle(listing)}
          </Text>
          <Text style={TEXT.secondary}>{describeBuild(listing)}</Text>
        </View>
        <View style={styles.aside}>
          <AfterFirstDraw>{aside}</AfterFirstDraw>
        </View>
      </View>
      <View style={styles.price}>
        <Figure label="Asking price" amount={askingPrice} textStyle={TEXT.display} />
        <AfterFirstDraw>
          {isOpen && <TimeLeft pill closesAt={closesAt} style={styles.time} />}
        </AfterFirstDraw>
      </View>
      <AfterFirstDraw>
        <ConditionTiles listing={listing} />
        <View style={styles.facts}>
          <KeyFacts listing={listing} isOpen={isOpen} />
        </View>
      </AfterFirstDraw>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 12 },
  head: { flexDirection: 'row' },
  titles: { flex: 1, gap: 2 },
  aside: { width: LAYOUT.touchTarget, marginRight: -SPACING.xs },
  price: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  time: { alignSelf: 'center' },
  facts: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.md, rowGap: 6 },
  fact: { minWidth: 120, flexShrink: 1 },
});
