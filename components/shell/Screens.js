// Launch loads Home alone. A screen's title is the `screen.<name>` string.
import HomeScreen from '../home/HomeScreen';
import { deferred } from '../ui/Deferred';
import ErrorBoundary from '../ui/ErrorBoundary';

export const TABS = {
  Home: { icon: 'alarm', component: HomeScreen },
  Schedule: { icon: 'calendar-month', component: deferred(() => import('../schedule/ScheduleScreen')) },
  Map: { icon: 'map-marker-path', component: deferred(() => import('../map/MapScreen')) },
  Duty: { icon: 'clipboard-text-clock', component: deferred(() => import('../duty/DutyScreen')) },
  Settings: { icon: 'cog', component: deferred(() => import('../settings/SettingsScreen')) }
};

export const PAGES = {
  RosterLink: deferred(() => import('../settings/RosterLinkScreen')),
  DutyDetail: deferred(() => import('../schedule/DutyDetailScreen')),
  AlarmCheck: deferred(() => import('../alarm/AlarmCheckScreen')),
  Holdover: deferred(() => import('../duty/HoldoverScreen')),
  Ctac: deferred(() => import('../duty/CtacScreen')),
  News: deferred(() => import('../duty/NewsScreen')),
  About: deferred(() => import('../settings/AboutScreen'))
};

/** Readies the other screens one by one, so that a first tap is quick. The map loads only when opened. */
export async function preloadScreens() {
  const screens = [
    TABS.Schedule.component,
    TABS.Settings.component,
    TABS.Duty.component,
    ...Object.values(PAGES)
  ];
  // A screen that fails here tries again, and says so, when it is opened.
  for (const screen of screens) await screen.preload().catch(() => {});
}

export const HEADER_OPTIONS = { headerTitleAlign: 'center', headerShadowVisible: false };

export const guardedScreen = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;
