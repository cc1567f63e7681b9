// A row of Settings: a round icon, a title over a grey line, and a control or a chevron.
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, RADIUS, SPACING, STATES, TEXT } from '../../constants/theme';

export default function SettingsRow({ icon: Icon, title, detail, onPress, opens, children }) {
  const content = (
    <>
      <View style={styles.disc}>
        <Icon aria-hidden size={20} color={COLORS.brandPressed} />
      </View>
      <View style={styles.words}>
        <Text style={TEXT.value}>{title}</Text>
        {detail ? (
          <Text selectable={!onPress} style={TEXT.secondary}>
            {detail}
          </Text>
        ) : null}
      </View>
      {children}
      {opens && <ChevronRight aria-hidden size={20} color={COLORS.textSecondary} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.row, pressed && STATES.pressed]}
    >
      {content}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 56, flexDirection: 'row', alignItems: 'center', gap: 12 },
  disc: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: COLORS.brandTint,
  },
  words: { flex: 1, paddingVertical: SPACING.xs },
});
