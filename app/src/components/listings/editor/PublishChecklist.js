// What Publish still needs, ticked off as it is typed, and how many dealerships the car would reach.
import { formatCount } from '@dealer-car-buying/rules/formats';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../../constants/theme';
import IconRow from '../../display/IconRow';
import Pill from '../../display/Pill';
import Banner from '../../feedback/Banner';
import FormSection from '../../forms/FormSection';

export const describeMatches = (count) => `Matches ${formatCount(count, 'dealership')}`;

function Matches({ count }) {
  if (count === undefined) {
    return <Text style={TEXT.secondary}>State, body type and make decide who gets it.</Text>;
  }
  return (
    <Banner
      rounded
      tone={count ? 'info' : 'warning'}
      message={describeMatches(count)}
      detail={count ? undefined : 'No active dealership buys this kind of car in this state.'}
    />
  );
}

export default function PublishChecklist({ checklist, matchCount }) {
  const doneCount = checklist.filter(({ done }) => done).length;
  const tone = doneCount === checklist.length ? 'green' : 'grey';

  return (
    <FormSection
      title="Before publishing"
      aside={<Pill label={`${doneCount} of ${checklist.length}`} tone={tone} />}
    >
      <View role="list" style={styles.items}>
        {checklist.map(({ key, label, done }) => (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={`${done ? 'Done' : 'Needed'}: ${label}`}
            style={styles.item}
          >
            <IconRow icon={done ? CircleCheck : Circle} color={done ? COLORS.success : COLORS.text}>
              {label}
            </IconRow>
          </View>
        ))}
      </View>
      <Matches count={matchCount} />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  item: { width: '50%' },
});
