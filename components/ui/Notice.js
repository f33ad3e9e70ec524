import { StyleSheet, View } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import Cluster from './Cluster';
import Glyph from './Glyph';
import TapButton from './TapButton';
import { RADIUS, SPACE } from './Tokens';

const ICONS = { danger: 'alert-circle-outline', caution: 'alert-outline', good: 'check-circle-outline' };

/** A banner: what is the matter, in `title` and `lines`, and what to do, in `action`. */
export default function Notice({ tone = 'caution', icon, title, lines = [], action, onAction }) {
  const [ground, ink] = useTheme().tones[tone];
  return (
    <View style={[styles.notice, action && styles.withAction, { backgroundColor: ground }]}>
      <View style={styles.message}>
        <Glyph name={icon ?? ICONS[tone] ?? 'information-outline'} color={ink} />
        <View style={styles.words}>
          <Text variant="titleSmall" style={{ color: ink }}>
            {title}
          </Text>
          {lines.filter(Boolean).map((line, index) => (
            <Text key={index} variant="bodyMedium" style={{ color: ink }}>
              {line}
            </Text>
          ))}
        </View>
      </View>
      {action && (
        <Cluster justify="flex-end">
          <TapButton mode="text" textColor={ink} labelStyle={styles.action} onPress={onAction}>
            {action}
          </TapButton>
        </Cluster>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { padding: SPACE.medium, borderRadius: RADIUS.control },
  withAction: { paddingBottom: 0 },
  message: { flexDirection: 'row', gap: SPACE.small },
  words: { flex: 1, gap: 2 },
  action: { textDecorationLine: 'underline' }
});
