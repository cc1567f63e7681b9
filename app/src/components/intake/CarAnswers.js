// All that a seller has told us of one car, with its pictures and the way to give it up.
import { FACT_LABELS, formatFact } from '@dealer-car-buying/rules/carFacts';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import { canDraft } from '../../utils/threads';
import Button from '../controls/Button';
import CarPictures from './CarPictures';

const isKnown = (value) => value !== undefined && value !== null;

/** Neighbouring facts that came from one text share a row, so that the text is quoted once. */
function groupBySource({ facts, sources }) {
  const groups = [];
  for (const name of Object.keys(FACT_LABELS).filter((each) => isKnown(facts[each]))) {
    const source = sources[name];
    const last = groups.at(-1);
    if (source && last?.source?.messageId === source.messageId) last.names.push(name);
    else groups.push({ source, names: [name] });
  }
  return groups;
}

/** What a seller's texts have said of one car, each fact beside the text that it came from. */
function CarFacts({ car }) {
  const missing = car.listingId ? [] : car.missing.map((name) => FACT_LABELS[name] ?? 'Photos');

  return (
    <View>
      {groupBySource(car).map(({ source, names }) => (
        <View key={names[0]} style={styles.row}>
          <View style={styles.facts}>
            {names.map((name) => (
              <Text key={name} selectable style={TEXT.value}>
                <Text style={TEXT.secondary}>{`${FACT_LABELS[name]}  `}</Text>
                {formatFact(name, car.facts[name])}
              </Text>
            ))}
          </View>
          {source?.text ? <Text selectable style={styles.source}>{`“${source.text}”`}</Text> : null}
        </View>
      ))}
      {missing.length > 0 && (
        <Text style={styles.missing}>{`Not given yet: ${missing.join(', ')}`}</Text>
      )}
    </View>
  );
}

export default function CarAnswers({ thread, car, actions, onDrop }) {
  return (
    <>
      <CarFacts car={car} />
      <CarPictures thread={thread} car={car} pictures={car.pictures} actions={actions} />
      {canDraft(car) && <Button compact variant="quiet" title="Drop this car" onPress={onDrop} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingVertical: 6,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  facts: { flex: 3, gap: 2 },
  source: { ...TEXT.secondary, flex: 2, fontStyle: 'italic', textAlign: 'right' },
  missing: { ...TEXT.secondary, paddingTop: SPACING.sm, color: COLORS.warning },
});
