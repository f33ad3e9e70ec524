import { screen } from '@testing-library/react-native';
import {
  expectText,
  openDuty,
  openLinkedApp,
  openTab,
  pickTime,
  reopenApp,
  setSwitch,
  tap
} from '../support/appDriver';
import { event, kst, LOS_ANGELES_TRIP, rawEvent, TOKYO_TURN } from '../support/calendars';

test('the sum is spelled out, with a later stated time beside it', async () => {
  await openLinkedApp([event('C/I', '03-01 09:00'), event('KE703 ICN-NRT', '03-01 10:00')]);
  await openDuty(/KE703/);
  expectText(
    '10:00 departure − 90 min international = 08:30 show-up − 60 min = 07:30 alarm',
    /The roster states 09:00/
  );
});

test('a silent leg can be armed, which brings its show-up back', async () => {
  const phone = await openLinkedApp(TOKYO_TURN);
  await openDuty(/KE702/);
  await setSwitch(true);
  expectText('Show-up', 'Alarm set · 10:00 NRT');
  expect(await phone.pendingTimes()).toEqual([kst('03-03 05:30'), kst('03-03 10:00')]);
});

test('switching off the first leg says that the chain has no alarm, and Home says so too', async () => {
  const phone = await openLinkedApp(TOKYO_TURN);
  await openDuty(/^KE701/);
  await setSwitch(false);
  expectText('The whole chain now has no alarm', 'KE702 NRT → ICN');
  await reopenApp(phone);
  expectText('Alarm off', '06:30 KST');
  expect(await phone.pendingTimes()).toEqual([]);
});

test("a show-up is set by hand in the airport's time, and flagged when the departure moves", async () => {
  const phone = await openLinkedApp(LOS_ANGELES_TRIP);
  await openDuty(/KE012/);
  expectText('09:20', '02:20 +1 KST');
  await tap('Set by hand');
  await pickTime('Show-up (LAX time)', '09:30');
  await tap('Save');
  expectText(/12 hours before/);
  await pickTime('Show-up (LAX time)', '06:20');
  await tap('Save');
  expectText('06:20 show-up set by hand − 60 min = 05:20 alarm');

  phone.publish(event('KE012 LAX-ICN', '03-08 04:00'));
  await reopenApp(phone);
  expectText(/Departure moved/);
  expect(await phone.pendingTimes()).toEqual([kst('03-07 22:20')]);
});

test('switching off a ground duty offers to switch off every entry of its title', async () => {
  const phone = await openLinkedApp([
    event('Gym', '03-01 09:00'),
    event('gym', '03-02 09:00'),
    event('STBY', '03-03 06:00')
  ]);
  await openDuty(/^Gym/);
  await setSwitch(false);
  await tap('Every entry');
  expect(await phone.pendingTimes()).toEqual([kst('03-03 05:00')]);
});

test('an assumed zone is named', async () => {
  await openLinkedApp([rawEvent('SUMMARY:KE652 BKK-ICN', 'DTSTART:20270302T090000')]);
  await openDuty(/KE652/);
  expectText('Time zone assumed: Asia/Bangkok');
});

test('the map opens on the chosen flight, and its tab on the next one', async () => {
  await openLinkedApp(LOS_ANGELES_TRIP);
  await openDuty(/KE012/);
  await tap('Show on map');
  expect(
    screen.getByLabelText('Route map: Los Angeles International → Incheon International')
  ).toBeOnTheScreen();

  await openTab('Home');
  await openTab('Map');
  expect(
    screen.getByLabelText('Route map: Incheon International → Los Angeles International')
  ).toBeOnTheScreen();
});
