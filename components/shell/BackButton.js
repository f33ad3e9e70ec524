import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import Glyph from '../ui/Glyph';
import { RADIUS, SPACE, TOUCH_SIZE } from '../ui/Tokens';
import Touchable from '../ui/Touchable';

/** For the browser, where the navigator's own back button is small and speaks only English. */
export default function BackButton() {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Touchable aria-label={t('action.back')} onPress={() => navigation.goBack()} style={styles.button}>
      <Glyph name="arrow-left" size={24} color={colors.onSurface} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: TOUCH_SIZE,
    marginLeft: SPACE.tight,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round
  }
});
