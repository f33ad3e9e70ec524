import { NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useState } from 'react';
import { Platform } from 'react-native';
import { useTheme } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { THEMES } from '../ui/Themes';
import BackButton from './BackButton';
import { guardedScreen, HEADER_OPTIONS, PAGES, preloadScreens } from './Screens';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const DOCUMENT_TITLE = { formatter: () => t('app.name') };
const PRELOAD_DELAY = 500;

function destinationOf({ kind, dutyRef }) {
  if (dutyRef) return ['DutyDetail', { dutyRef }];
  if (kind === 'test') return ['AlarmCheck'];
  return ['Tabs', { screen: kind === 'shift' ? 'Duty' : 'Home' }, { pop: true }];
}

const pageOptions = ({ route }) => ({
  ...HEADER_OPTIONS,
  title: t(`screen.${route.name}`),
  headerBackButtonDisplayMode: 'minimal',
  ...(Platform.OS === 'web' && { headerLeft: ({ canGoBack }) => canGoBack && <BackButton /> })
});

export default function RootNavigator() {
  const navigation = useNavigationContainerRef();
  const [isReady, setReady] = useState(false);
  const { dark } = useTheme();
  const { forgetTappedAlarm } = useActions();
  const language = useCrew(state => state.language);
  const tappedAlarm = useCrew(state => state.tappedAlarm);
  const isNewUser = useCrew(
    state =>
      !state.settings.hasSeenWelcome &&
      state.roster.source === null &&
      Object.keys(state.storageFaults).length === 0
  );

  useEffect(() => {
    const timer = setTimeout(preloadScreens, PRELOAD_DELAY);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!isReady || !tappedAlarm) return;
    navigation.navigate(...destinationOf(tappedAlarm));
    forgetTappedAlarm();
  }, [isReady, tappedAlarm, navigation, forgetTappedAlarm]);

  return (
    <NavigationContainer
      key={language}
      ref={navigation}
      theme={THEMES[dark ? 'dark' : 'light'].navigation}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setReady(true)}
    >
      <Stack.Navigator initialRouteName={isNewUser ? 'RosterLink' : 'Tabs'} screenLayout={guardedScreen}>
        <Stack.Screen
          name="Tabs"
          component={TabNavigator}
          options={{ headerShown: false, title: t('action.back') }}
        />
        {Object.entries(PAGES).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} options={pageOptions} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
