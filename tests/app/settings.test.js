import {
  expectNoText,
  expectText,
  openLinkedApp,
  openTab,
  perform,
  tap,
  type,
  wait
} from '../support/appDriver';
import { event, JEJU, kst, NOW } from '../support/calendars';

async function openSettings(events = [JEJU]) {
  const phone = await openLinkedApp(events);
  await openTab('Settings');
  return phone;
}

test.each([
  [/Domestic offset/, '301', 300],
  [/International offset/, '-1', 300],
  [/Alarm lead/, '721', 720],
  [/Alarm lead/, '', 720]
])('%s refuses %j', async (label, text, max) => {
  const phone = await openSettings();
  await type(label, text);
  await tap('Save');
  expectText(`Enter whole minutes from 0 to ${max}.`);
  expect(await phone.pendingTimes()).toEqual([kst('03-01 06:50')]);
});

test('an airport offset is added and removed', async () => {
  const phone = await openSettings();
  await tap('Add an airport');
  await type(/Departure airport/, ' gmp');
  await type(/Offset there/, '100');
  await tap('Add offset');
  expect(await phone.pendingTimes()).toEqual([kst('03-01 06:20')]);
  await tap('GMP · 100 min, Remove');
  expect(await phone.pendingTimes()).toEqual([kst('03-01 06:50')]);
});

test('a night at the chosen base is no night stop', async () => {
  await openSettings([JEJU, event('KE1202 CJU-GMP', '03-02 09:00')]);
  await openTab('Schedule');
  expectText('22시간 50분');
  await openTab('Settings');
  await tap('CJU', 'radio');
  await openTab('Schedule');
  expectNoText('Night Stop');
});

test('the address is masked, and removing the roster removes its alarms', async () => {
  const phone = await openSettings();
  expectText('https://crew.example/••••••');
  expectNoText(/SeCrEt/);
  await tap('Remove roster');
  await tap('Remove');
  expectText('No roster is linked');
  expect(await phone.pendingTimes()).toEqual([]);
});

describe('the alarm check', () => {
  test('says how far alarms reach, and rings a test alarm in 10 seconds', async () => {
    const phone = await openSettings();
    await tap(/Alarm check/);
    expectText(
      'Notifications are allowed',
      /The last is on Mon 1 Mar 06:50 KST/,
      'The roster is up to date',
      'Silent mode can mute alarms'
    );
    await tap('Ring in 10 seconds');
    await wait(10000);
    expect(phone.notifier.rung).toMatchObject([{ title: 'Test alarm', rangAt: NOW + 10000 }]);
  });

  test.each([
    [{ isSoundOff: true }, 'Alarm sound is off'],
    [{ isChannelBlocked: true }, 'The alarm channel is blocked']
  ])('finds %j', async (fault, words) => {
    const phone = await openSettings();
    await tap(/Alarm check/);
    Object.assign(phone.notifier.setup, fault);
    await perform(phone.foreground);
    expectText(words, 'Open settings');
  });
});

test('About gives the version, sources and licences', async () => {
  await openSettings();
  await tap(/About/);
  expectText(/^Version \d/, /not checked against the FAA/, 'ical.js');
});
