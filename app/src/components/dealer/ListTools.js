// The head of a list: its search box and tools in one row that nothing scrolls out of.
import Check from 'lucide-react-native/icons/check';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { Pressable, StyleSheet, Text, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, SPACING, STATES, TEXT } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import Button from '../controls/Button';
import SearchBox from '../controls/SearchBox';
import EmptyState from '../feedback/EmptyState';
import Sheet from '../feedback/Sheet';
import CaptionedButton from './CaptionedButton';

/** `detail` is what the tool is set to, which a wide screen has room to show. */
export function Tool({ icon, caption, detail, isOn = false, ...button }) {
  const { wide } = useLayout();
  const label = detail ? `${caption}: ${detail}` : caption;
  const shared = { icon, label, ...button };
  const look = [styles.tool, isOn && styles.on];

  if (wide) return <Button compact variant="secondary" title={label} style={look} {...shared} />;
  return (
    <CaptionedButton
      caption={caption}
      color={isOn ? COLORS.chosen : undefined}
      style={[look, styles.narrow]}
      {...shared}
    />
  );
}

/** Opens a sheet of `options`, each { value, label }. The first is the one that a list starts with. */
export function ChoiceTool({ icon, caption, options, value, onChange }) {
  const [isChoosing, setIsChoosing] = useState(false);
  const chosen = options.find((option) => option.value === value) ?? options[0];

  const drawOption = (option) => (
    <Pressable
      key={option.label}
      role="radio"
      aria-checked={option === chosen}
      onPress={() => {
        setIsChoosing(false);
        onChange(option.value);
      }}
      style={({ pressed }) => [styles.option, pressed && STATES.pressed]}
    >
      <Text style={[TEXT.body, option === chosen && styles.chosen]}>{option.label}</Text>
      {option === chosen && <Check aria-hidden size={20} color={COLORS.chosen} />}
    </Pressable>
  );

  return (
    <>
      <Tool
        icon={icon}
        caption={caption}
        detail={chosen.label}
        isOn={chosen !== options[0]}
        onPress={() => setIsChoosing(true)}
      />
      <Sheet visible={isChoosing} title={caption} onClose={() => setIsChoosing(false)}>
        <View role="radiogroup" aria-label={caption}>
          {options.map(drawOption)}
        </View>
      </Sheet>
    </>
  );
}

export function NoMatch({ what, search }) {
  return (
    <EmptyState
      icon={SearchX}
      title={`No ${what} match “${search.value.trim()}”`}
      hint="Try a make, model, rego, suburb, body type or transmission."
      action={{ title: 'Show all cars', onPress: () => search.onChange('') }}
    />
  );
}

/** `below` is a strip about the whole list, such as its totals. */
export default function ListTools({ search, below, children }) {
  return (
    <View style={styles.head}>
      <View style={styles.row}>
        <SearchBox {...search} placeholder="Search cars" style={styles.search} />
        {children}
      </View>
      {below}
    </View>
  );
}

/** A list's figures in one slate strip, each a { value, label }. */
export function Totals({ figures }) {
  return (
    <View style={styles.strip}>
      {figures.map(({ value, label }, position) => (
        <View key={label} accessible style={[styles.figure, position > 0 && styles.divided]}>
          <Text style={styles.value}>{value}</Text>
          <Text style={styles.label}>{label}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  search: { flex: 1 },
  tool: {
    borderWidth: 1,
    borderColor: COLORS.pale,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
  narrow: { minWidth: 52, paddingHorizontal: SPACING.xs },
  on: { borderColor: COLORS.chosen, backgroundColor: COLORS.chosenWash },
  option: {
    minHeight: LAYOUT.fieldHeight,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    borderTopWidth: 1,
    borderTopColor: COLORS.border,
  },
  chosen: { fontWeight: '600', color: COLORS.chosen },
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    rowGap: SPACING.sm,
    overflow: 'hidden',
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.slate,
  },
  figure: { flexGrow: 1, paddingHorizontal: SPACING.md },
  // When large text sends it to a line of its own, the divider falls outside the strip.
  divided: { marginLeft: -1, borderLeftWidth: 1, borderLeftColor: COLORS.textSecondary },
  value: { ...TEXT.heading, color: COLORS.textOnBrand },
  label: { ...TEXT.caption, color: COLORS.textOnBrand },
});
