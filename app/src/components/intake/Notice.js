// Something that a thread asks of staff, with the buttons that settle it.
import { StyleSheet, Text, View } from 'react-native';
import { BANNER_TONES, COLORS, SPACING, TEXT } from '../../constants/theme';
import Button from '../controls/Button';

/** `guardKey` must change whenever the notice may have moved, to guard against a stray tap. */
export default function Notice({
  tone = 'warning',
  title,
  about,
  quote,
  buttons = [],
  guardKey,
  children,
}) {
  const { color, backgroundColor } = BANNER_TONES[tone];

  return (
    <View role="status" style={[styles.notice, { backgroundColor }]}>
      <View style={styles.words}>
        <Text style={[TEXT.label, { color }]}>{title}</Text>
        {quote ? <Text selectable style={TEXT.body}>{`“${quote}”`}</Text> : null}
        {about ? <Text style={styles.about}>{about}</Text> : null}
      </View>
      {children}
      {buttons.length > 0 && (
        <View style={styles.buttons}>
          {buttons.map((button) => (
            <Button
              key={button.title}
              compact
              variant="secondary"
              guardKey={guardKey}
              {...button}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: SPACING.md,
    paddingRight: 12,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: COLORS.border,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: 180, gap: 2 },
  about: { ...TEXT.secondary, color: COLORS.textOnMuted },
  buttons: { flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
