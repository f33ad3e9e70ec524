import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { SPACE } from './Tokens';

/** A label above an input and its error below. Paper's own input clips long labels and is slow to draw. */
export default function FieldFrame({ label, error, children }) {
  const { colors } = useTheme();
  return (
    <View style={styles.frame}>
      <Text variant="labelLarge">{label}</Text>
      {children}
      {error && (
        <Text role="alert" variant="bodyMedium" style={{ color: colors.error }}>
          {error.message}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: SPACE.tight }
});
