import { useWindowDimensions } from 'react-native';
import { Text, useTheme } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import { splitCountdown } from '../../includes/time/Formats';
import { CENTRED, MAX_WIDTH, NUMERALS } from './Tokens';
import { useSecond } from './useSecond';

const SIDE_MARGINS = 60;
// Widths in ems: the clock with the day unit, and each digit of the days.
const CLOCK_EMS = 5.2;
const DIGIT_EMS = 0.68;

/** Redraws each second, alone. It fills the width, so the text setting cannot enlarge it. */
export default function Countdown({ target }) {
  const { days, clock } = splitCountdown(target - useSecond());
  const { colors } = useTheme();
  const width = Math.min(useWindowDimensions().width, MAX_WIDTH) - SIDE_MARGINS;
  const fontSize = Math.floor(width / (CLOCK_EMS + DIGIT_EMS * String(days).length));
  const size = { fontSize, lineHeight: Math.round(fontSize * 1.2) };

  return (
    <Text
      role="timer"
      aria-live="off"
      variant="displayLarge"
      allowFontScaling={false}
      style={[NUMERALS, CENTRED, size]}
    >
      {days}
      <Text
        variant="displayLarge"
        allowFontScaling={false}
        style={[size, { fontSize: fontSize / 2, color: colors.onSurfaceVariant }]}
      >
        {t('home.dayUnit')}
      </Text>
      {` ${clock}`}
    </Text>
  );
}
