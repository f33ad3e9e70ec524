import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Heading from './Heading';
import { RADIUS, SPACE } from './Tokens';
import Touchable from './Touchable';

export default function Panel({ title, children, style, ...props }) {
  const { colors } = useTheme();
  const Frame = props.onPress ? Touchable : View;
  return (
    <Frame
      {...props}
      style={[styles.panel, { backgroundColor: colors.surface, borderColor: colors.outlineVariant }, style]}
    >
      {title && <Heading>{title}</Heading>}
      {children}
    </Frame>
  );
}

const styles = StyleSheet.create({
  panel: {
    padding: SPACE.large,
    gap: SPACE.medium,
    borderRadius: RADIUS.panel,
    borderWidth: StyleSheet.hairlineWidth
  }
});
