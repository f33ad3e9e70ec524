import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Glyph from './Glyph';
import { RADIUS, SPACE } from './Tokens';

/** A tonal chip that states something. */
export default function Tag({ tone = 'neutral', icon, isLarge, children }) {
  const [ground, ink] = useTheme().tones[tone];
  return (
    <View style={[styles.tag, isLarge && styles.large, { backgroundColor: ground }]}>
      {icon && <Glyph name={icon} color={ink} size={isLarge ? 20 : 15} />}
      <Text variant={isLarge ? 'titleMedium' : 'labelMedium'} style={[styles.words, { color: ink }]}>
        {children}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    flexDirection: 'row',
    alignItems: 'center',
    maxWidth: '100%',
    gap: SPACE.tight,
    paddingHorizontal: 10,
    paddingVertical: 5,
    borderRadius: RADIUS.panel
  },
  large: { gap: SPACE.small, paddingHorizontal: SPACE.large, paddingVertical: SPACE.small },
  words: { flexShrink: 1 }
});
