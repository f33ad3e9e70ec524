import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Cluster from './Cluster';
import Glyph from './Glyph';
import { RADIUS, SPACE, TOUCH_SIZE } from './Tokens';
import Touchable from './Touchable';

/** One of a few. Unlike segmented buttons, the choices wrap instead of clipping their words. */
export default function ChoiceGroup({ label, options, describe, value, onChange }) {
  const { colors } = useTheme();
  const chosen = { backgroundColor: colors.secondaryContainer, borderColor: colors.primary };
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      <Text variant="labelLarge">{label}</Text>
      <Cluster>
        {options.map(option => (
          <Touchable
            key={String(option)}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.choice, option === value ? chosen : { borderColor: colors.outline }]}
          >
            {option === value && <Glyph name="check" size={16} color={colors.onSecondaryContainer} />}
            <Text variant="labelLarge" style={styles.words}>
              {describe(option)}
            </Text>
          </Touchable>
        ))}
      </Cluster>
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACE.small },
  choice: {
    flexDirection: 'row',
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_SIZE,
    maxWidth: '100%',
    gap: SPACE.tight,
    paddingHorizontal: SPACE.small,
    borderWidth: 1,
    borderRadius: RADIUS.control
  },
  words: { flexShrink: 1 }
});
