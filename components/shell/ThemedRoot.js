import { StatusBar } from 'expo-status-bar';
import { useEffect } from 'react';
import { useColorScheme } from 'react-native';
import { PaperProvider } from 'react-native-paper';
import { dressWindow } from '../../includes/device/Window';
import { useCrew } from '../../includes/state/EngineContext';
import Glyph from '../ui/Glyph';
import { THEMES } from '../ui/Themes';

const PAPER_SETTINGS = { icon: props => <Glyph {...props} /> };

export default function ThemedRoot({ children }) {
  const choice = useCrew(state => state.settings.theme);
  const language = useCrew(state => state.language);
  const phoneScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const { paper } = THEMES[choice === 'system' ? phoneScheme : choice];

  useEffect(() => {
    dressWindow({ background: paper.colors.background, dark: paper.dark, language });
  }, [paper, language]);

  return (
    <PaperProvider theme={paper} settings={PAPER_SETTINGS}>
      <StatusBar style={paper.dark ? 'light' : 'dark'} />
      {children}
    </PaperProvider>
  );
}
