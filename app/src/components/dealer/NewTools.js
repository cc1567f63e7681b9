// New's search box and sort chips: one above the other on a phone, side by side on a desk.
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useLayout } from '../../hooks/useLayout';
import ChipRow from '../controls/ChipRow';
import SearchBox from '../controls/SearchBox';

const SIDE_BY_SIDE_FROM = 860;

const SORTS = [
  { value: undefined, label: 'Newest' },
  { value: 'ending', label: 'Ending soonest' },
  { value: 'price', label: 'Lowest price' },
  { value: 'km', label: 'Lowest km' },
];

export default function NewTools({ search, onSearch, sort, onSort }) {
  const sideBySide = useLayout().contentWidth >= SIDE_BY_SIDE_FROM;

  return (
    <View style={sideBySide ? styles.row : styles.column}>
      <SearchBox
        value={search}
        onChange={onSearch}
        placeholder="Search make, model or rego"
        style={sideBySide && styles.search}
      />
      <ChipRow label="Sort by" options={SORTS} value={sort} onChange={onSort} />
    </View>
  );
}

const styles = StyleSheet.create({
  column: { gap: SPACING.xs, marginBottom: -SPACING.sm },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  search: { flex: 1 },
});
