import { useController } from 'react-hook-form';
import { Platform, StyleSheet } from 'react-native';
import { TextInput } from 'react-native-paper';
import FieldFrame from './FieldFrame';
import { RADIUS } from './Tokens';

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
  return (
    <FieldFrame label={label} error={fieldState.error}>
      <TextInput
        ref={ref}
        mode="outlined"
        aria-label={label}
        value={value}
        onChangeText={onChange}
        error={fieldState.invalid}
        autoCapitalize="none"
        autoCorrect={false}
        autoComplete="off"
        outlineStyle={styles.outline}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.control }
});
