import { StyleSheet, View } from 'react-native';
import { Text } from 'react-native-paper';
import Hint from './Hint';
import { CENTRED, NUMERALS } from './Tokens';

/** A heavy number with a label above and perhaps a note below. Several share a Cluster evenly. */
export default function Figure({ label, value, note }) {
  return (
    <View accessible style={styles.figure}>
      <Hint style={CENTRED}>{label}</Hint>
      <Text variant="titleLarge" style={[NUMERALS, CENTRED]}>
        {value}
      </Text>
      {note && <Hint style={CENTRED}>{note}</Hint>}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, maxWidth: '100%' }
});
