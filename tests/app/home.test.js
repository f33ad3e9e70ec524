import { fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import * as ScheduleRows from '../../includes/roster/ScheduleRows';
import { HOUR } from '../../includes/time/Units';
import {
  expectNoText,
  expectText,
  openApp,
  openLinkedApp,
  openTab,
  perform,
  reopenApp,
  tap,
  type,
  wait
} from '../support/appDriver';
import { event, JEJU, kst, LOS_ANGELES_TRIP, NOW, THREE_FLIGHTS, TOKYO_TURN } from '../support/calendars';
import { ADDRESS, createPhone, FEED_URL } from '../support/fakePhone';

const pullToRefresh = () => perform(() => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh'));

describe('linking', () => {
  test.each([
    ['crew.example', /starts with webcal/],
    ['https://nowhere.example/a', /^Address unreachable/],
    [ADDRESS, /^Not a calendar/]
  ])('%s is refused beside the field, which keeps it', async (address, message) => {
    const phone = await openApp(createPhone());
    phone.replies.set(FEED_URL, '<html>Sign in</html>');
    await type('Roster address', address);
    await tap('Save');
    expectText(message);
    expect(screen.getByLabelText('Roster address')).toHaveDisplayValue(address);
  });

  test('can be skipped, for good', async () => {
    const phone = await openApp(createPhone());
    await tap('Skip for now');
    await reopenApp(phone);
    expectText('No upcoming duty', 'Add a roster');
  });

  test('the sample is marked, and goes in one tap', async () => {
    await openApp(createPhone());
    await tap('Try a sample roster');
    expectText('Sample roster', 'Sample: would ring 04:50 KST');
    await openTab('Schedule');
    expectText('Connection', 'Turnaround', 'Night Stop', 'Standby', 'Off');
    await openTab('Home');
    await tap('Remove sample');
    expectText('No upcoming duty');
  });

  test('the first sum can be corrected on Home', async () => {
    await openLinkedApp([JEJU]);
    expectText('09:00 departure − 70 min domestic = 07:50 show-up − 60 min = 06:50 alarm');
    await type(/Domestic offset/, '80');
    await tap('Looks right');
    expectText('Alarm set · 06:40 KST');
    expectNoText('Is this your show-up?');
  });

  test('permission is asked for only after the reason is shown', async () => {
    const phone = createPhone();
    phone.notifier.setup.permission = 'undetermined';
    await openLinkedApp([JEJU], phone);
    expectText('Alarms need notifications', 'Alarm cannot ring');
    await tap('Allow notifications');
    expectText('Alarm set · 06:50 KST');
  });
});

test('the cached countdown is on screen before the first network call', async () => {
  const phone = await openLinkedApp([JEJU]);
  const seenAtRequest = [];
  phone.download = () => new Promise(() => seenAtRequest.push(screen.queryAllByText('0d 19:50:00').length));
  await reopenApp(phone);
  expect(seenAtRequest).toEqual([1]);
  expect(screen.getByLabelText('Syncing…')).toBeOnTheScreen();
});

test('at zero the countdown moves on, and the duty stays as the current one', async () => {
  const phone = await openLinkedApp(THREE_FLIGHTS);
  jest.setSystemTime(kst('03-01 07:50') - 1000);
  await reopenApp(phone);
  expectText('0d 00:00:01');
  await wait(1000);
  expectText('1d 22:40:00', 'Current duty', 'KE1201 GMP → CJU');
});

test.each([
  ['fails', () => Promise.reject(new Error('refused'))],
  ['is silently dropped', async () => {}]
])('an alarm that %s is not called set, and the others still are', async (_, fault) => {
  const phone = createPhone();
  const { schedule } = phone.notifier;
  phone.notifier.schedule = (id, ...rest) => (id.includes('KE1201') ? fault() : schedule(id, ...rest));
  await openLinkedApp(THREE_FLIGHTS, phone);
  expectText('Alarm could not be set', '1 alarm could not be set');
  expect(await phone.pendingTimes()).toHaveLength(2);

  phone.notifier.schedule = schedule;
  await tap('Try again');
  expectText('Alarm set · 06:50 KST');
});

test('a sync shows was → now until dismissed, and names what it could not read', async () => {
  const phone = await openLinkedApp([JEJU]);
  phone.publish(
    event('KE1201 GMP-CJU', '03-01 08:00'),
    TOKYO_TURN[0].replace('DTSTART:202703', 'DTSTART:202713')
  );
  await pullToRefresh();
  expectText(
    /Mon 1 Mar 07:50 KST → Mon 1 Mar 06:50 KST/,
    'KE701 ICN-NRT: its start is missing or impossible'
  );
  await tap('Got it');
  expectNoText('Show-up changed');
});

test('an empty calendar wipes nothing until it is accepted', async () => {
  const phone = await openLinkedApp([JEJU]);
  phone.publish();
  await pullToRefresh();
  expectText('Alarm set · 06:50 KST', /came back with no entries/);
  await tap('Accept empty roster');
  expectText('No upcoming duty');
  expect(await phone.pendingTimes()).toEqual([]);
});

test('a roster over a day old is warned of', async () => {
  await openLinkedApp(TOKYO_TURN);
  jest.setSystemTime(NOW + 24 * HOUR);
  await wait(60000);
  expectText(/over a day old/);
});

test('damaged data is reported, and replaced only on request', async () => {
  const phone = await openLinkedApp([JEJU]);
  phone.storage.items.set('crew.roster', '{"vers');
  await reopenApp(phone);
  expectText('Saved data is damaged: roster');
  await tap('Replace saved data');
  expect(phone.storage.items.get('crew.roster')).toContain('KE1201');
});

test('a damaged roster with no network is not taken for an empty one', async () => {
  const phone = await openLinkedApp([JEJU]);
  phone.storage.items.set('crew.roster', '{"vers');
  phone.isOnline = false;
  await reopenApp(phone);
  expectText('The roster is not loaded');
  expectNoText('No upcoming duty');
  expectNoText('Replace saved data');

  await tap(/Alarm check/);
  expectText('Silent mode can mute alarms', 'The roster is not loaded');
  expectNoText('No roster is linked');
  expect(await phone.pendingTimes()).toEqual([kst('03-01 06:50')]);
});

test('the alarm check reads the phone again when it opens', async () => {
  const phone = await openLinkedApp([JEJU]);
  phone.notifier.setup.isSoundOff = true;
  await tap(/Alarm check/);
  expectText('Alarm sound is off');
});

test('an alarm abroad gives both times, and a tap opens its duty', async () => {
  const phone = await openLinkedApp([LOS_ANGELES_TRIP[1]]);
  jest.setSystemTime(kst('03-07 23:50') - 1000);
  await reopenApp(phone);
  await wait(1000);
  expect(phone.notifier.rung).toMatchObject([
    { title: 'KE012 LAX → ICN', text: 'Show-up 07:50 LAX · 00:50 +1 KST' }
  ]);
  await perform(() => phone.notifier.respond('open'));
  await tap('Dismiss');
  expectText('In the roster: KE012 LAX-ICN', 'Alarm dismissed');
});

test('a failing screen does not take the app down', async () => {
  await openLinkedApp([JEJU]);
  jest.spyOn(console, 'error').mockImplementation(() => {});
  jest.spyOn(ScheduleRows, 'buildScheduleRows').mockReturnValue(null);
  await openTab('Schedule');
  expectText('This screen could not be shown');
  jest.restoreAllMocks();
  await tap('Try again');
  expectText('Flight');
});

test("the app follows the phone's language", async () => {
  const phone = await openLinkedApp([JEJU]);
  phone.language = 'ko';
  await perform(phone.foreground);
  expectText('쇼업까지', '0일 19:50:00', '알람 설정됨 · 06:50 KST');
});
