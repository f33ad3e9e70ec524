// One palette a scheme feeds Paper, the navigator and the system background.
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { FONTS } from '../../includes/device/Fonts';
import { PALETTES } from './Palettes';

// Each weight is a family of its own, so the platform must not embolden it again.
const REGULAR = { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 };
const BOLD = { ...REGULAR, fontFamily: FONTS.bold };

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.keys(MD3LightTheme.fonts).map(name => [name, /^(body|default)/.test(name) ? REGULAR : BOLD])
  )
});

function themesFrom(
  base,
  { primary, onPrimary, background, surface, ink, mutedInk, outline, hairline, tones }
) {
  const colors = {
    ...base.colors,
    primary,
    onPrimary,
    background,
    surface,
    outline,
    secondaryContainer: tones.accent[0],
    onSecondaryContainer: tones.accent[1],
    surfaceVariant: tones.neutral[0],
    onBackground: ink,
    onSurface: ink,
    onSurfaceVariant: mutedInk,
    outlineVariant: hairline,
    error: tones.danger[1],
    backdrop: '#05070db3',
    elevation: { ...base.colors.elevation, level3: surface }
  };
  return {
    paper: { ...base, roundness: 5, fonts, colors, tones },
    navigation: {
      dark: base.dark,
      colors: { primary, background, card: background, text: ink, border: hairline, notification: primary },
      fonts: { regular: REGULAR, medium: BOLD, bold: BOLD, heavy: BOLD }
    }
  };
}

export const THEMES = {
  light: themesFrom(MD3LightTheme, PALETTES.light),
  dark: themesFrom(MD3DarkTheme, PALETTES.dark)
};
