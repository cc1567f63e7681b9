// Where a colleague's work meets what is on screen: a change must be read, and a clash settled.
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
  const [field, ...others] = form.clashing;
  const answer = (title, choose) => (
    <Button
      compact
      variant="secondary"
      title={title}
      guardKey={`${field.key} ${field.stored}`}
      onPress={() => choose(field)}
    />
  );

  return (
    <View role="alert" style={styles.notice}>
      <Text style={styles.title}>
        {lastEditorOf(listing, field.key)} changed this while you were editing
        {others.length > 0 && ` (and ${others.length} more)`}
      </Text>
      <ValueChange name={field.key} from={field.base} to={field.stored} />
      <Text style={TEXT.label}>Yours: {field.text || 'blank'}</Text>
      <Row style={styles.answers}>
        {answer('Use theirs', form.takeTheirs)}
        {answer('Keep mine', form.keepMine)}
      </Row>
    </View>
  );
}

function Unseen({ listing, changes, onRead }) {
  return (
    <View role="alert" style={[styles.notice, styles.beside]}>
      <View style={styles.changes}>
        <Text style={styles.title}>
          {lastEditorOf(listing, changes[0].key)} changed this listing. Check it before you go on
        </Text>
        {changes.map(({ key, from, to }) => (
          <ValueChange key={key} name={key} from={from} to={to} />
        ))}
      </View>
      <Button
        compact
        variant="secondary"
        title="I’ve read it"
        guardKey={JSON.stringify(changes)}
        onPress={() => onRead(changes)}
      />
    </View>
  );
}

export default function ColleagueChanges({ editor: { listing, form, unseen, markRead } }) {
  const { clashing, lockedOut } = form;

  return (
    <>
      {clashing.length > 0 && <Clash listing={listing} form={form} />}
      {!clashing.length && unseen.length > 0 && (
        <Unseen listing={listing} changes={unseen} onRead={markRead} />
      )}
      {lockedOut.length > 0 && (
        <Banner
          rounded
          message="This listing was locked before your changes were saved"
          detail={lockedOut.map(({ label, text }) => `${label}: ${text || 'blank'}`).join('\n')}
          action={{ title: 'Discard', onPress: () => form.drop(lockedOut) }}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  notice: {
    padding: 12,
    gap: SPACING.sm,
    borderRadius: RADIUS.control,
    backgroundColor: BANNER_TONES.warning.backgroundColor,
  },
  beside: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-end' },
  changes: { flexGrow: 1, flexShrink: 1, flexBasis: 260, gap: SPACING.xs },
  answers: { maxWidth: 380 },
  title: { ...TEXT.label, color: BANNER_TONES.warning.color },
});
