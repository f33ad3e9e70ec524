import NetInfo from '@react-native-community/netinfo';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState } from 'react-native';

// Left alone, NetInfo calls a third party every minute to see whether the internet is there.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const surroundings = {
  languages: () => getLocales().map(locale => locale.languageCode),
  // Hermes caches the phone's offset, which is stale after a landing.
  zoneName: () => getCalendars()[0]?.timeZone ?? 'UTC',
  isInForeground: () => AppState.currentState !== 'background',

  onForeground(listener) {
    const subscription = AppState.addEventListener('change', state => state === 'active' && listener());
    return () => subscription.remove();
  },

  onConnection: listener => NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false))
};
