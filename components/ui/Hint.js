import { Text, useTheme } from 'react-native-paper';

/** Secondary text. */
export default function Hint({ style, ...props }) {
  const { colors } = useTheme();
  return <Text variant="bodyMedium" {...props} style={[{ color: colors.onSurfaceVariant }, style]} />;
}
