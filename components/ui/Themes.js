// One palette a scheme feeds Paper, the navigator and the system background.
// Paper's own themes are not imported: its Babel plugin would then bundle every component.
import { configureFonts } from 'react-native-paper';
import { FONTS } from '../../includes/device/Fonts';
import { PALETTES } from './Palettes';

// Each weight is a family of its own, so the platform must not embolden it again.
const REGULAR = { fontFamily: FONTS.regular, fontWeight: 'normal', letterSpacing: 0 };
const BOLD = { ...REGULAR, fontFamily: FONTS.bold };

const fonts = configureFonts({
  config: Object.fromEntries(
    Object.keys(configureFonts()).map(name => [name, /^(body|default)/.test(name) ? REGULAR : BOLD])
  )
});

function themesOf(scheme) {
  const { primary, onPrimary, background, surface, ink, mutedInk, outline, hairline, tones } =
    PALETTES[scheme];
  const dark = scheme === 'dark';
  const colors = {
    primary,
    onPrimary,
    background,
    surface,
    outline,
    secondaryContainer: tones.accent[0],
    onSecondaryContainer: tones.accent[1],
    surfaceVariant: tones.neutral[0],
    surfaceDisabled: tones.neutral[0],
    onBackground: ink,
    onSurface: ink,
    onSurfaceVariant: mutedInk,
    onSurfaceDisabled: outline,
    outlineVariant: hairline,
    error: tones.danger[1],
    backdrop: '#05070db3',
    elevation: {
      level0: 'transparent',
      level1: surface,
      level2: surface,
      level3: surface,
      level4: surface,
      level5: surface
    }
  };
  return {
    paper: { version: 3, dark, roundness: 5, fonts, colors, tones },
    navigation: {
      dark,
      colors: { primary, background, card: background, text: ink, border: hairline, notification: primary },
      fonts: { regular: REGULAR, medium: BOLD, bold: BOLD, heavy: BOLD }
    }
  };
}

export const THEMES = { light: themesOf('light'), dark: themesOf('dark') };
