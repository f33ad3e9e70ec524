import 'react-native-gesture-handler/jestSetup';
import { startFakeClock } from './fakePhone';

jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default
);
jest.mock('@react-native-vector-icons/material-design-icons', () => 'Icon');
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
  DateTimePickerAndroid: { open: jest.fn() }
}));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('expo-constants', () => ({ expoConfig: require('../../app.json').expo }));

// FlashList draws only what it has measured, and Jest has no layout. The browser tests use the real one.
jest.mock('@shopify/flash-list', () => {
  const { View } = require('react-native');
  return {
    FlashList: ({ data, renderItem, keyExtractor }) =>
      data.map(item => <View key={keyExtractor(item)}>{renderItem({ item })}</View>)
  };
});

beforeEach(() => void startFakeClock());
