import { StyleSheet } from 'react-native';
import { Button } from 'react-native-paper';
import { TOUCH_SIZE } from './Tokens';

export default function TapButton({ onPress, ...props }) {
  return (
    <Button
      mode="contained-tonal"
      style={styles.button}
      contentStyle={styles.content}
      onPress={() => onPress()}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  button: { maxWidth: '100%' },
  content: { minHeight: TOUCH_SIZE }
});
