import { Platform, Pressable, StyleSheet } from 'react-native';
import { Switch, Text } from 'react-native-paper';
import { SPACE, TOUCH_SIZE } from './Tokens';

/** The whole row takes a tap; a screen reader meets only the switch. */
export default function SwitchRow({ label, value, onChange, disabled = false }) {
  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      onPress={() => !disabled && onChange(!value)}
      style={styles.row}
    >
      <Text aria-hidden variant="titleMedium" style={styles.label}>
        {label}
      </Text>
      <Switch
        aria-label={label}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        style={disabled && styles.disabled}
      />
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium, minHeight: TOUCH_SIZE },
  label: { flex: 1 },
  // A browser keeps a disabled switch's colour.
  disabled: Platform.select({ web: { opacity: 0.4 }, default: {} })
});
