import { DAY, HOUR, MINUTE } from '../../includes/time/Units';
import { calendar, event, JEJU, kst, NOW, TOKYO_TURN } from '../support/calendars';
import { ADDRESS, createPhone, FEED_URL, linkedPhone, settle, startFakeClock } from '../support/fakePhone';
import { generateItems, toCalendar } from '../support/generatedRosters';

const OTHER_URL = 'https://other.example/roster.ics';

const flights = app => app.state().plan.duties.map(duty => duty.flightNo);
const changes = app =>
  app.state().roster.changes.map(({ flightNo, was, becomes }) => [flightNo, was, becomes]);

/** Holds the feed's reply back. Gives the function that lets it through. */
function holdReply(phone) {
  let send;
  phone.replies.set(FEED_URL, new Promise(resolve => (send = resolve)));
  return async (...events) => {
    send(calendar(...events));
    await settle();
  };
}

beforeEach(() => void startFakeClock());

test('a launch always syncs; a foreground only after 5 minutes, or when the clock went back', async () => {
  const { phone } = await linkedPhone([JEJU]);
  await phone.launch();
  const counts = [phone.requests.length];
  for (const time of [NOW + 5 * MINUTE, NOW + 5 * MINUTE + 1, NOW]) {
    jest.setSystemTime(time);
    await phone.foreground();
    counts.push(phone.requests.length);
  }
  expect(counts).toEqual([2, 2, 3, 4]);
});

test('a flown leg that the feed drops keeps its return silent, for seven days', async () => {
  const { phone, app } = await linkedPhone(TOKYO_TURN);
  jest.setSystemTime(kst('03-03 08:10'));
  await app.sync();
  phone.publish(TOKYO_TURN[1]);
  await app.sync();
  await app.sync();
  expect(app.state().plan.duties).toMatchObject([{ flightNo: 'KE701' }, { isConnection: true }]);

  jest.setSystemTime(kst('03-10 08:00'));
  await app.sync();
  expect(flights(app)).toEqual(['KE702']);
});

test('a dropped leg that no sync saw after its departure may have been cancelled, so the return rings', async () => {
  const { phone, app } = await linkedPhone(TOKYO_TURN);
  jest.setSystemTime(kst('03-03 08:10'));
  phone.publish(TOKYO_TURN[1]);
  await app.sync();
  expect(await phone.pendingTimes()).toEqual([kst('03-03 10:00')]);
});

test.each([
  ['its UID', JEJU],
  ['no UID', JEJU.replace(/UID:.*\r\n/, '')]
])('an entry with %s that turns unreadable keeps its cached alarm', async (_, entry) => {
  const { phone, app } = await linkedPhone([entry]);
  phone.publish(entry.replace('DTSTART:202703', 'DTSTART:202713'));
  await app.sync();
  expect(await phone.pendingTimes()).toEqual([kst('03-01 06:50')]);
});

test('changes within seven days add up until they are dismissed', async () => {
  const { phone, app } = await linkedPhone([JEJU, ...TOKYO_TURN]);
  const farAway = event('KE901 ICN-CDG', '03-20 12:00');
  for (const start of ['03-01 10:00', '03-01 11:00']) {
    phone.publish(event('KE1201 GMP-CJU', start, null, `UID:${start}`), TOKYO_TURN[1], farAway);
    await app.sync();
  }
  expect(changes(await phone.launch())).toEqual([
    ['KE1201', kst('03-01 07:50'), kst('03-01 09:50')],
    ['KE701', kst('03-03 06:30'), null],
    ['KE702', null, kst('03-03 11:00')]
  ]);
});

test('a flight that is added after its show-up has passed is a change too', async () => {
  const { phone, app } = await linkedPhone([JEJU]);
  phone.publish(JEJU, event('KE1815 GMP-PUS', '02-28 13:00'));
  await app.sync();
  expect(changes(app)).toEqual([['KE1815', null, kst('02-28 11:50')]]);
});

test('a flight renamed after it has flown is not kept twice', async () => {
  const { phone, app } = await linkedPhone([JEJU]);
  jest.setSystemTime(NOW + DAY + HOUR);
  await app.sync();
  phone.publish(event('KE1201 GMP-CJU', '03-01 09:12', '03-01 10:20', 'UID:actual'));
  await app.sync();
  expect([flights(app), changes(app)]).toEqual([['KE1201'], []]);
});

describe('a slow reply', () => {
  test('does not undo a newer setting or switch', async () => {
    const { phone, app } = await linkedPhone([JEJU, ...TOKYO_TURN]);
    const reply = holdReply(phone);
    app.sync();
    await app.changeSettings({ alarmLeadMin: 30 });
    await app.setAlarm(app.state().plan.duties[0], false);
    await reply(JEJU, TOKYO_TURN);
    expect(await phone.pendingTimes()).toEqual([kst('03-03 06:00')]);
  });

  describe.each([
    ['a sync', app => app.sync()],
    ['a link', app => app.linkRoster(ADDRESS)]
  ])('to %s', (_, request) => {
    test.each([
      ['a newer address', app => app.linkRoster(OTHER_URL), ['KE701', 'KE702']],
      ['a removal', app => app.removeRoster(), []]
    ])('does not undo %s', async (__, change, expected) => {
      const { phone, app } = await linkedPhone([JEJU]);
      phone.replies.set(OTHER_URL, calendar(TOKYO_TURN));
      const reply = holdReply(phone);
      request(app);
      await settle();
      await change(app);
      await reply(JEJU);
      expect([flights(app), app.state().isSyncing]).toEqual([expected, false]);
    });
  });
});

test('a new address that fails leaves the old one linked', async () => {
  const { phone, app } = await linkedPhone([JEJU]);
  expect(await app.linkRoster(OTHER_URL)).toMatchObject({ code: 'unreachable' });
  expect((await phone.launch()).state().link.address).toBe(FEED_URL);
});

test('nothing of the sample rings on a phone, or carries over to a real roster', async () => {
  const phone = createPhone();
  const app = await phone.launch();
  await app.showSample();
  expect([await phone.pendingTimes(), phone.requests]).toEqual([[], []]);

  await app.setAlarm(
    app.state().plan.duties.find(duty => duty.flightNo === 'KE1201' && duty.depUtc > NOW),
    false
  );
  phone.publish(JEJU);
  await app.linkRoster(ADDRESS);
  expect([flights(app), await phone.pendingTimes()]).toEqual([['KE1201'], [kst('03-01 06:50')]]);
});

test('a roster too large for one key keeps its nearest entries', async () => {
  const { phone, app } = await linkedPhone([JEJU]);
  const items = generateItems(1, 8000, NOW);
  phone.replies.set(FEED_URL, toCalendar(items));
  await app.sync();

  const { entries, omitted } = app.state().roster;
  expect(Buffer.byteLength(phone.storage.items.get('crew.roster'))).toBeLessThan(1.6e6);
  expect(omitted).toBeGreaterThan(0);
  expect(entries.map(entry => entry.id)).toEqual(items.slice(0, -omitted).map(item => item.uid));
});
