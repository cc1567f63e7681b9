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

export const describeMatches = ({ canSee }) => `Reaches ${formatCount(canSee, 'dealership')}`;

function explainMatches({ count, canSee }) {
  if (!count) return 'No active dealership buys this kind of car in this state.';
  return count > canSee ? `${count - canSee} more would, but nobody there has signed in.` : null;
}

function Matches({ matches }) {
  if (!matches) {
    return <Text style={TEXT.secondary}>State, body type and make decide who gets it.</Text>;
  }
  return (
    <Banner
      rounded
      tone={matches.canSee ? 'info' : 'warning'}
      message={describeMatches(matches)}
      detail={explainMatches(matches)}
    />
  );
}

export default function PublishChecklist({ checklist, matches, columns }) {
  const doneCount = checklist.filter(({ done }) => done).length;
  const tone = doneCount === checklist.length ? 'green' : 'grey';

  return (
    <FormSection
      title="Before publishing"
      style={styles.section}
      aside={<Pill label={`${doneCount} of ${checklist.length}`} tone={tone} />}
    >
      <View role="list" style={styles.items}>
        {checklist.map(({ key, label, done }) => (
          <View
            key={key}
            accessible
            role="listitem"
            aria-label={`${done ? 'Done' : 'Needed'}: ${label}`}
            style={{ width: `${100 / columns}%` }}
          >
            <IconRow icon={done ? CircleCheck : Circle} color={done ? COLORS.success : COLORS.text}>
              {label}
            </IconRow>
          </View>
        ))}
      </View>
      <Matches matches={matches} />
    </FormSection>
  );
}

const styles = StyleSheet.create({
  items: { flexDirection: 'row', flexWrap: 'wrap', rowGap: SPACING.sm },
  section: { gap: 12 },
});
