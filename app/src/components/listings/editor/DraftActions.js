// Save, Verify and Publish, beside a line on what the listing still needs.
import { formatCount } from '@dealer-car-buying/rules/formats';
import { useState } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../../constants/theme';
import { joinFacts } from '../../../utils/joinFacts';
import Button from '../../controls/Button';
import ConfirmDialog from '../../feedback/ConfirmDialog';
import { describeMatches } from './PublishChecklist';

const MOST_NAMED = 2;

function describeReadiness(missing, matches) {
  if (!missing.length) {
    return !matches ? 'Ready' : `Ready · ${describeMatches(matches)}`;
  }
  const named = missing.slice(0, MOST_NAMED).map(({ label }) => label);
  const more = missing.length - named.length;
  return `Still needs: ${named.join(', ')}${more ? ` and ${more} more` : ''}`;
}

function describeUploads(uploads) {
  const failedCount = uploads.filter(({ error }) => error && !error.settled).length;
  if (failedCount) return `${formatCount(failedCount, 'photo')} not added`;
  return uploads.length > 0 && `Sending ${formatCount(uploads.length, 'photo')}`;
}

/** What staff should know before they publish, as a dialog's words; nothing if all is well. */
function warningFor(uploads, reachesNobody) {
  if (uploads.length) {
    return {
      title: `Publish without ${formatCount(uploads.length, 'photo')}?`,
      message: `Not added yet: ${uploads.map(({ name }) => name).join(', ')}. Dealers will price the car on the photos that it has now.`,
    };
  }
  return (
    reachesNobody && {
      title: 'No dealership will see this car',
      message:
        'None that has signed in buys this kind of car in this state, so the seller is unlikely to get an offer.',
    }
  );
}

export default function DraftActions({ editor, readiness, uploads, compact }) {
  const { form, run, busyWith, unseen } = editor;
  const { checklist, matches, isVerified } = readiness;
  const [isWarning, setIsWarning] = useState(false);
  const missing = checklist.filter(({ done }) => !done);
  const reachesNobody = !missing.length && matches?.canSee === 0;
  const isWorrying = reachesNobody || uploads.some(({ error }) => error);

  const warning = !missing.length && warningFor(uploads, reachesNobody);
  const mustRead = unseen.length > 0;

  const button = (action, title, { isNext, disabled, onPress = () => run(action) }) => (
    <Button
      title={title}
      variant={isNext ? 'primary' : 'secondary'}
      busy={busyWith === action}
      disabled={busyWith ? busyWith !== action : disabled}
      guardKey={action === 'save' ? undefined : `${mustRead}`}
      onPress={onPress}
      style={compact ? styles.share : styles.button}
    />
  );

  return (
    <View style={compact ? styles.stacked : styles.inline}>
      <Text style={[TEXT.secondary, !compact && styles.grow, isWorrying && styles.warning]}>
        {joinFacts(describeReadiness(missing, matches), describeUploads(uploads))}
      </Text>
      <View style={styles.inline}>
        {button('save', 'Save', { disabled: !form.changed.length })}
        {button('verify', 'Verify', { isNext: !isVerified, disabled: isVerified || mustRead })}
        {button('publish', 'Publish', {
          isNext: isVerified,
          disabled: !isVerified || mustRead,
          onPress: () => (warning ? setIsWarning(true) : run('publish')),
        })}
      </View>
      <ConfirmDialog
        visible={isWarning && !mustRead}
        {...(warning || {
          title: 'Publish this listing?',
          message: 'Every photo has now been added.',
        })}
        confirmTitle={warning ? 'Publish anyway' : 'Publish now'}
        onCancel={() => setIsWarning(false)}
        onConfirm={() => {
          setIsWarning(false);
          run('publish');
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stacked: { gap: SPACING.sm },
  inline: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  grow: { flex: 1 },
  share: { flex: 1, paddingHorizontal: SPACING.xs },
  button: { minWidth: 115 },
  warning: { color: COLORS.warning, fontWeight: '600' },
});
