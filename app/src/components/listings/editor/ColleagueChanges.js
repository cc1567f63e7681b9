// Where a colleague's work meets what is typed here: each clash asks which value to keep.
import { StyleSheet, Text, View } from 'react-native';
import { BANNER_TONES, RADIUS, SPACING, TEXT } from '../../../constants/theme';
import { formKeyOf } from '../../../utils/listingForm';
import Button from '../../controls/Button';
import Banner from '../../feedback/Banner';
import Row from '../../layout/Row';
import ValueChange from '../history/ValueChange';

const lastEditorOf = ({ timeline }, key) =>
  timeline.findLast(({ changes }) => changes?.some(({ field }) => formKeyOf(field) === key))
    ?.actorName ?? 'A colleague';

function Clash({ listing, form }) {
  const [field, ...others] = form.contested;

  return (
    <View role="alert" style={styles.clash}>
      <Text style={styles.title}>
        {lastEditorOf(listing, field.key)} changed this while you were editing
        {others.length > 0 && ` (and ${others.length} more)`}
      </Text>
      <ValueChange name={field.key} from={field.base} to={field.stored} />
      <Text style={TEXT.label}>Yours: {field.text || 'blank'}</Text>
      <Row style={styles.answers}>
        <Button compact variant="secondary" title="Use theirs" onPress={() => form.drop([field])} />
        <Button
          compact
          variant="secondary"
          title="Keep mine"
          onPress={() => form.keepMine(field)}
        />
      </Row>
    </View>
  );
}

export default function ColleagueChanges({ listing, form, missed = [] }) {
  const { contested, stranded } = form;
  const unseen = missed.filter(({ key }) => !contested.some((field) => field.key === key));

  return (
    <>
      {unseen.map(({ key, from, to }) => (
        <ValueChange key={key} name={key} from={from} to={to} />
      ))}
      {contested.length > 0 && <Clash listing={listing} form={form} />}
      {stranded.length > 0 && (
        <Banner
          rounded
          message="This listing was locked before your changes were saved"
          detail={stranded.map(({ label, text }) => `${label}: ${text || 'blank'}`).join('\n')}
          action={{ title: 'Discard', onPress: () => form.drop(stranded) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  clash: {
    padding: 12,
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: BANNER_TONES.warning.backgroundColor,
  },
  answers: { maxWidth: 380 },
  title: { ...TEXT.label, color: BANNER_TONES.warning.color },
});
