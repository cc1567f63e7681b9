// A rounded search field with a magnifier and a cross that clears it.
import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, LAYOUT, RADIUS, TEXT } from '../../constants/theme';
import IconButton from './IconButton';

export default function SearchBox({ value, onChange, placeholder, label = placeholder, style }) {
  return (
    <View style={[styles.box, style]}>
      <TextInput
        role="searchbox"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        placeholder={placeholder}
        placeholderTextColor={COLORS.textSecondary}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={80}
        style={styles.input}
      />
      <View style={styles.magnifier}>
        <Search aria-hidden size={18} color={COLORS.textSecondary} />
      </View>
      {value ? (
        <IconButton
          icon={X}
          size={18}
          label="Clear search"
          onPress={() => onChange('')}
          style={styles.clear}
        />
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  input: {
    minHeight: 46,
    paddingLeft: 40,
    paddingRight: LAYOUT.touchTarget,
    fontSize: TEXT.body.fontSize,
    color: COLORS.text,
    borderWidth: 1,
    borderColor: COLORS.pale,
    borderRadius: RADIUS.card,
    backgroundColor: COLORS.card,
  },
  magnifier: { position: 'absolute', left: 14, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
