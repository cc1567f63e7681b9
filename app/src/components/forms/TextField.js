// A labelled text input. A password gets a button that shows or hides it.
import Eye from 'lucide-react-native/icons/eye';
import EyeOff from 'lucide-react-native/icons/eye-off';
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { COLORS, SPACING, TEXT } from '../../constants/theme';
import IconButton from '../controls/IconButton';
import Field, { controlBox } from './Field';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };

const KEYBOARDS = {
  email: { ...VERBATIM, inputMode: 'email', autoComplete: 'email' },
  password: VERBATIM,
  phone: { inputMode: 'tel' },
  number: { inputMode: 'numeric' },
  code: { autoCapitalize: 'characters', autoCorrect: false },
};

export default function TextField({
  label,
  error,
  hint,
  kind,
  value,
  onChange,
  onInputEvent,
  multiline = false,
  style,
  inputStyle,
  ...rest
}) {
  const [revealed, setRevealed] = useState(false);
  const isPassword = kind === 'password';

  return (
    <Field label={label} error={error} hint={hint} style={style}>
      <View style={styles.holder}>
        <TextInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          value={String(value ?? '')}
          onChange={onInputEvent}
          onChangeText={onChange}
          multiline={multiline}
          secureTextEntry={isPassword && !revealed}
          placeholderTextColor={COLORS.textSecondary}
          style={[
            controlBox(error),
            styles.input,
            multiline && styles.multiline,
            isPassword && styles.besideToggle,
            inputStyle,
          ]}
          {...KEYBOARDS[kind]}
          {...rest}
        />
        {isPassword && (
          <IconButton
            icon={revealed ? EyeOff : Eye}
            label={revealed ? 'Hide password' : 'Show password'}
            onPress={() => setRevealed(!revealed)}
            style={styles.toggle}
          />
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  holder: { justifyContent: 'center' },
  input: {
    paddingHorizontal: 14,
    paddingVertical: 12,
    fontSize: TEXT.body.fontSize,
    color: COLORS.text,
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
  besideToggle: { paddingRight: SPACING.xxl },
  toggle: { position: 'absolute', right: SPACING.xs },
});
