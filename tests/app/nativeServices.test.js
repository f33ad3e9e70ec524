// Our side of the small native services, on stand-ins. These need the iOS file endings and Babel settings.
import NetInfo from '@react-native-community/netinfo';
import * as SecureStore from 'expo-secure-store';
import * as Widgets from 'expo-widgets';
import { endLiveActivity, onLiveActivityTap, startLiveActivity } from '../../includes/device/LiveActivity';
import { secrets } from '../../includes/device/Secrets';
import '../../includes/device/Surroundings';

jest.mock('@react-native-community/netinfo', () => ({ configure: jest.fn() }));
jest.mock('expo-secure-store', () => ({
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: 'this device',
  setItemAsync: jest.fn()
}));
jest.mock('expo-linking', () => ({
  createURL: path => `flightcrewalarm://${path}`,
  getLinkingURL: () => 'flightcrewalarm://duty',
  addEventListener: () => {}
}));
jest.mock('@expo/ui/swift-ui', () => ({}));
jest.mock('@expo/ui/swift-ui/modifiers', () => ({}));
jest.mock('expo-widgets', () => {
  const running = new Set();
  function start(props, url) {
    const activity = {
      props,
      url,
      update: async next => (activity.props = next),
      end: async () => running.delete(activity)
    };
    running.add(activity);
  }
  return { createLiveActivity: jest.fn(() => ({ start, getInstances: () => [...running] })) };
});

test('one live activity is started, updated and ended', async () => {
  const { getInstances } = Widgets.createLiveActivity.mock.results[0].value;
  await startLiveActivity({ ringAt: 1000 });
  await startLiveActivity({ ringAt: 2000 });
  expect(getInstances()).toMatchObject([{ props: { ringAt: 2000 }, url: 'flightcrewalarm://duty' }]);
  await endLiveActivity();
  expect(getInstances()).toEqual([]);
});

test("the activity's layout runs on the widget runtime's globals alone, and its timer never runs backwards", () => {
  const source = Widgets.createLiveActivity.mock.calls[0][1];
  const names = [
    '_jsx',
    '_jsxs',
    '_jsxDEV',
    'HStack',
    'VStack',
    'Image',
    'Spacer',
    'Text',
    'font',
    'frame',
    'padding',
    'monospacedDigit',
    'multilineTextAlignment'
  ];
  const layout = new Function(...names, `return ${source}`)(...names.map(() => (_, props) => props));
  expect(layout({ since: 9000, ringAt: 5000 }).compactTrailing).toMatchObject({
    countsDown: true,
    timerInterval: { lower: new Date(5000), upper: new Date(5000) }
  });
});

test('a tap on the live activity that launched the app is heard', () => {
  const listener = jest.fn();
  onLiveActivityTap(listener);
  expect(listener).toHaveBeenCalledTimes(1);
});

test('the address stays on this device, and is readable while it is locked', async () => {
  await secrets.setItem('crew.link', 'text');
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith('crew.link', 'text', {
    keychainAccessible: 'this device'
  });
});

test('the reachability probe is off', () => {
  expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
});
