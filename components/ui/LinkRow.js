import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Glyph from './Glyph';
import Hint from './Hint';
import { RADIUS, SPACE } from './Tokens';
import Touchable from './Touchable';

export default function LinkRow({ icon, title, text, endIcon = 'chevron-right', ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable {...props} style={styles.row}>
      <Glyph name={icon} size={24} color={colors.primary} />
      <View style={styles.words}>
        <Text variant="titleMedium">{title}</Text>
        {text && <Hint>{text}</Hint>}
      </View>
      <Glyph name={endIcon} color={colors.onSurfaceVariant} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACE.medium, borderRadius: RADIUS.control },
  words: { flex: 1 }
});
