import { useController } from 'react-hook-form';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { useTheme } from 'react-native-paper';
import FieldFrame from './FieldFrame';
import { RADIUS, SPACE, TOUCH_SIZE } from './Tokens';

/** A keypad with a minus sign. The number pads of iOS and of phone browsers have none. */
export const SIGNED_KEYPAD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default'
});

/** A text input of a react-hook-form form. `validate` gives true, or the words of the error. */
export default function Field({ control, name, validate, label, ...inputProps }) {
  const { field, fieldState } = useController({ control, name, rules: { validate } });
  const { ref, value, onChange } = field;
  const { colors, fonts, dark } = useTheme();
  const look = {
    fontFamily: fonts.bodyLarge.fontFamily,
    color: colors.onSurface,
    backgroundColor: colors.background,
    borderColor: fieldState.invalid ? colors.error : colors.outline
  };

  return (
    <FieldFrame label={label} error={fieldState.error}>
      <TextInput
        ref={ref}
        aria-label={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        keyboardAppearance={dark ? 'dark' : 'light'}
        placeholderTextColor={colors.onSurfaceVariant}
        style={[styles.input, look]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_SIZE,
    padding: SPACE.medium,
    fontSize: 17,
    borderWidth: 1,
    borderRadius: RADIUS.control
  }
});
