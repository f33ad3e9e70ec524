import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import Glyph from './Glyph';
import Heading from './Heading';
import Hint from './Hint';
import Panel from './Panel';
import { CENTRED } from './Tokens';

export default function NothingHere({ icon, title, text, children }) {
  const { colors } = useTheme();
  return (
    <Panel style={styles.panel}>
      <Glyph name={icon} size={44} color={colors.primary} />
      <Heading variant="titleLarge" style={CENTRED}>
        {title}
      </Heading>
      <Hint style={CENTRED}>{text}</Hint>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  panel: { alignItems: 'center', paddingVertical: 28 }
});
