// Launch loads Home alone. A screen's title is the `screen.<name>` string.
import HomeScreen from '../home/HomeScreen';
import { deferred } from '../ui/Deferred';
import ErrorBoundary from '../ui/ErrorBoundary';

const later = name => deferred(() => import('../LaterScreens'), name);

export const TABS = {
  Home: { icon: 'alarm', component: HomeScreen },
  Schedule: { icon: 'calendar-month', component: later('Schedule') },
  Map: { icon: 'map-marker-path', component: deferred(() => import('../map/MapScreen')) },
  Duty: { icon: 'clipboard-text-clock', component: later('Duty') },
  Settings: { icon: 'cog', component: later('Settings') }
};

export const PAGES = {
  RosterLink: later('RosterLink'),
  DutyDetail: later('DutyDetail'),
  AlarmCheck: later('AlarmCheck'),
  Holdover: later('Holdover'),
  Ctac: later('Ctac'),
  News: later('News'),
  About: later('About')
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
  for (const screen of screens) {
    await screen.preload().catch(() => {});
    await new Promise(resolve => setTimeout(resolve));
  }
}

export const HEADER_OPTIONS = { headerTitleAlign: 'center', headerShadowVisible: false };

export const guardedScreen = ({ children }) => <ErrorBoundary>{children}</ErrorBoundary>;
