import * as Mapbox from '@rnmapbox/maps';
import { fireEvent, screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { openLinkedApp, openTab, perform, wait } from '../support/appDriver';
import { event } from '../support/calendars';

jest.mock('@rnmapbox/maps', () => ({
  ...Object.fromEntries(
    ['MapView', 'Camera', 'ShapeSource', 'LineLayer', 'MarkerView'].map(name => [name, name])
  ),
  StyleURL: { Light: 'light', Dark: 'dark' },
  setAccessToken: jest.fn(async () => {}),
  setTelemetryEnabled: jest.fn()
}));

const mounted = type => screen.UNSAFE_queryAllByType(type);

async function openMap(mapboxToken) {
  jest.clearAllMocks();
  Object.assign(Constants.expoConfig.extra, { mapboxToken });
  await openLinkedApp([event('KE041 ICN-SEA', '03-01 16:40')]);
  await openTab('Map');
}

test.each(['', 'sk.not-public'])('with the token %j Mapbox is never touched', async token => {
  await openMap(token);
  expect(screen.getByLabelText(/^Route map/)).toBeOnTheScreen();
  expect(Mapbox.setTelemetryEnabled).not.toHaveBeenCalled();
  expect(mounted('MapView')).toHaveLength(0);
});

test('with a public token, telemetry is off and the line runs on across the date line', async () => {
  await openMap('pk.example');
  await perform(() => fireEvent(mounted('MapView')[0], 'didFinishLoadingMap'));
  await wait(10000);
  expect(Mapbox.setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(Mapbox.setAccessToken.mock.invocationCallOrder[0]).toBeLessThan(
    Mapbox.setTelemetryEnabled.mock.invocationCallOrder[0]
  );
  expect(mounted('ShapeSource')[0].props.shape.coordinates.at(-1)[0]).toBeCloseTo(237.69);
  expect(mounted('MarkerView')).toHaveLength(3);
});

test('tiles that do not load leave the outline map', async () => {
  await openMap('pk.example');
  await wait(10000);
  expect(mounted('MapView')).toHaveLength(0);
  expect(screen.getByLabelText(/^Route map/)).toBeOnTheScreen();
});
