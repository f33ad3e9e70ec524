import { Pressable } from 'react-native';
import { useTheme } from 'react-native-paper';
import { TOUCH_SIZE } from './Tokens';

/** Anything tappable that is not a button: large enough for a thumb, and tinted while pressed. */
export default function Touchable({ style, ...props }) {
  const { colors } = useTheme();
  return (
    <Pressable
      role="button"
      {...props}
      style={({ pressed }) => [
        { minHeight: TOUCH_SIZE },
        style,
        pressed && { backgroundColor: colors.surfaceVariant }
      ]}
    />
  );
}
