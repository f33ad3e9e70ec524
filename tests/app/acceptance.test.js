import { screen } from '@testing-library/react-native';
import { PALETTES } from '../../components/ui/Palettes';
import { MINUTE } from '../../includes/time/Units';
import {
  expectNoText,
  expectText,
  openDuty,
  openLinkedApp,
  openTab,
  openTool,
  pickTime,
  reopenApp,
  tap,
  type,
  wait
} from '../support/appDriver';
import { event, JEJU, kst, LOS_ANGELES_TRIP, NOW, THREE_FLIGHTS, TOKYO_TURN } from '../support/calendars';
import { createPhone, FEED_URL } from '../support/fakePhone';

test('acceptance 1: a linked roster shows its earliest flight, ticks, and lists three rows', async () => {
  const phone = await openLinkedApp(THREE_FLIGHTS);
  expect(phone.requests).toEqual([FEED_URL]);
  expect(screen.getByLabelText(/^KE1201 GMP → CJU, Show-up in/)).toBeOnTheScreen();
  expectText('0d 19:50:00');
  await wait(1000);
  expectText('0d 19:49:59');
  await openTab('Schedule');
  expect(screen.getAllByText('Flight')).toHaveLength(3);
});

test('acceptance 2: GMP to CJU at 09:00 shows up at 07:50 KST', async () => {
  await openLinkedApp([JEJU]);
  expectText('07:50 KST', 'Alarm set · 06:50 KST');
});

test('acceptance 3: the return is a connection, and one alarm is pending', async () => {
  const phone = await openLinkedApp(TOKYO_TURN);
  await openDuty(/KE702/);
  expectText('Connection', 'Follows KE701, 2시간 5분 on the ground');
  expectNoText('Show-up');
  expect(await phone.pendingTimes()).toEqual([kst('03-03 05:30')]);
});

test('acceptance 4: the night stop in Los Angeles is 31시간 20분', async () => {
  await openLinkedApp(LOS_ANGELES_TRIP);
  await openTab('Schedule');
  expectText('Night Stop', '31시간 20분');
});

test('acceptance 5: an offline relaunch shows the cached list with a banner', async () => {
  const phone = await openLinkedApp(THREE_FLIGHTS);
  phone.isOnline = false;
  await reopenApp(phone);
  await openTab('Schedule');
  expectText('Last updated Sun 28 Feb 12:00 KST');
  expect(screen.getAllByText('Flight')).toHaveLength(3);
});

test('acceptance 6: denied notifications show the banner and disable the toggles', async () => {
  const phone = createPhone();
  phone.notifier.setup.permission = 'denied';
  await openLinkedApp([JEJU], phone);
  expectText('Notifications are off', 'Alarm cannot ring');
  await tap('Open settings');
  expect(phone.notifier.settingsOpened).toBe(1);
  await openDuty(/KE1201/);
  expect(screen.getByRole('switch')).toHaveProp('disabled', true);
});

test('acceptance 7: a lead of 30 moves the pending alarm 30 minutes later', async () => {
  const phone = await openLinkedApp([JEJU]);
  expect(await phone.pendingTimes()).toEqual([kst('03-01 06:50')]);
  await openTab('Settings');
  await type(/Alarm lead/, '30');
  await tap('Save');
  expect(await phone.pendingTimes()).toEqual([kst('03-01 07:20')]);
});

test('acceptance 8: a snoozed shift alarm fires 5 minutes later, and the live activity shows it', async () => {
  const { notifier } = await openLinkedApp([]);
  await openTab('Duty');
  await pickTime(/Takeoff time/, '04:01');
  await tap('Start shift alarm');
  await wait(MINUTE);
  await tap('Snooze 5 min');
  expectText('Snoozed until 03:06Z');
  expect(notifier.liveActivity).toMatchObject({ title: 'Snoozed until 03:06Z', ringAt: NOW + 6 * MINUTE });

  await wait(5 * MINUTE);
  expect(notifier.rung.map(ring => ring.rangAt)).toEqual([NOW + MINUTE, NOW + 6 * MINUTE]);
  await tap('Dismiss');
  expect(notifier.liveActivity).toBeNull();
});

test('acceptance 9: 3,000 ft at −30 °C is corrected by 570 ft', async () => {
  await openTool(/CTAC/);
  await type(/elevation/, '0');
  await type(/Aerodrome temperature/, '−30');
  await type(/Published altitudes/, '3,000');
  await tap('Calculate');
  expectText('+570', '3,570', 'Reference only — use operator-approved tables');
});

test('acceptance 10: an unknown airport is not on the map, and the times are listed', async () => {
  await openLinkedApp([event('KE9999 ICN-QQZ', '03-01 09:00', '03-01 12:30')]);
  await openTab('Map');
  expectText('Airport not on map', '09:00 KST', '12:30 KST');
});

test('acceptance 11: Dark applies at once and survives a relaunch', async () => {
  const phone = await openLinkedApp([JEJU]);
  expect(screen.getByText('07:50 KST')).toHaveStyle({ color: PALETTES.light.ink });
  await openTab('Settings');
  await tap('Dark', 'radio');
  for (const [tab, text] of [
    ['Settings', 'Theme'],
    ['Duty', 'Tools'],
    ['Map', 'Arrival'],
    ['Schedule', 'Mon 1 Mar'],
    ['Home', '07:50 KST']
  ]) {
    await openTab(tab);
    expect(screen.getByText(text)).toHaveStyle({ color: PALETTES.dark.ink });
  }
  await reopenApp(phone);
  expect(screen.getByText('07:50 KST')).toHaveStyle({ color: PALETTES.dark.ink });
});
