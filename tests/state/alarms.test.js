import { findRinging } from '../../includes/alarms/Status';
import { activeAlarms } from '../../includes/state/Selectors';
import { HOUR, MINUTE } from '../../includes/time/Units';
import { event, JEJU, kst, NOW, rawEvent, TOKYO_TURN } from '../support/calendars';
import { linkedPhone, settle, startFakeClock } from '../support/fakePhone';

const ALARM = kst('03-01 06:50');

const duty = (app, index = 0) => app.state().plan.duties[index];
const ringing = app => findRinging(activeAlarms(app.state(), Date.now()), Date.now());
const minutesAfterAlarm = async phone => (await phone.pendingTimes()).map(time => (time - ALARM) / MINUTE);

async function waitUntil(instant) {
  jest.advanceTimersByTime(instant - Date.now());
  await settle();
}

async function syncTo({ phone, app }, ...events) {
  phone.publish(...events);
  await app.sync();
  return phone.pendingTimes();
}

beforeEach(() => void startFakeClock());

describe('a choice', () => {
  test('follows its flight to a new time, a new UID and then a new day', async () => {
    const linked = await linkedPhone([JEJU]);
    await linked.app.setAlarm(duty(linked.app), false);
    expect(await syncTo(linked, event('KE1201 GMP-CJU', '03-01 11:00', null, 'UID:new'))).toEqual([]);
    expect(await syncTo(linked, event('KE1201 GMP-CJU', '03-02 11:00', null, 'UID:new'))).toEqual([]);
  });

  test('does not silence an unrelated duty that inherits its UID', async () => {
    const linked = await linkedPhone([JEJU]);
    await linked.app.setAlarm(duty(linked.app), false);
    expect(await syncTo(linked, event('KE701 ICN-NRT', '03-03 08:00', null, 'UID:KE1201 GMP-CJU'))).toEqual([
      kst('03-03 05:30')
    ]);
  });

  test('to arm a connection and then not leaves it ringing when the first leg is cancelled', async () => {
    const linked = await linkedPhone(TOKYO_TURN);
    await linked.app.setAlarm(duty(linked.app, 1), true);
    await linked.app.setAlarm(duty(linked.app, 1), false);
    expect(await syncTo(linked, TOKYO_TURN[1])).toEqual([kst('03-03 10:00')]);
  });

  test('of show-up moves earlier with the departure, never later', async () => {
    const linked = await linkedPhone([JEJU]);
    await linked.app.setShowUp(duty(linked.app), kst('03-01 07:00'));
    expect(await syncTo(linked, event('KE1201 GMP-CJU', '03-01 08:30'))).toEqual([kst('03-01 05:30')]);
    expect(await syncTo(linked, event('KE1201 GMP-CJU', '03-01 12:00'))).toEqual([kst('03-01 06:00')]);
  });

  test('to silence a title lets the work after it ring', async () => {
    const { phone, app } = await linkedPhone([
      event('Gym', '03-01 07:00', '03-01 08:00'),
      event('SIM', '03-01 10:00')
    ]);
    await app.silenceTitle(duty(app));
    expect(await phone.pendingTimes()).toEqual([kst('03-01 09:00')]);
  });
});

test('a snooze survives a sync that renames its duty, and a relaunch', async () => {
  const linked = await linkedPhone([JEJU]);
  await waitUntil(ALARM);
  linked.phone.notifier.respond('snooze');
  await syncTo(linked, JEJU.replace('UID:', 'UID:new '));
  await linked.phone.launch();
  expect(await minutesAfterAlarm(linked.phone)).toEqual([5]);
});

describe('repeat until dismissed', () => {
  test('follow-ups move with a snooze and end with Dismiss', async () => {
    const { phone, app } = await linkedPhone([JEJU]);
    await app.changeSettings({ repeatUntilDismissed: true });
    expect(await minutesAfterAlarm(phone)).toEqual([0, 5, 10, 15]);

    await waitUntil(ALARM + 6 * MINUTE);
    await phone.launch();
    expect(await minutesAfterAlarm(phone)).toEqual([10, 15]);

    phone.notifier.respond('snooze');
    await settle();
    expect(await minutesAfterAlarm(phone)).toEqual([11, 16, 21, 26]);

    await waitUntil(ALARM + 11 * MINUTE);
    phone.notifier.respond('dismiss');
    await settle();
    expect(await minutesAfterAlarm(phone)).toEqual([]);
  });

  test('shares the 60 places with duties, the shift alarm and the test alarm', async () => {
    const { phone, app } = await linkedPhone([
      rawEvent('SUMMARY:SIM', 'DTSTART:20270301T000000Z', 'RRULE:FREQ=DAILY')
    ]);
    await app.changeSettings({ repeatUntilDismissed: true });
    await app.startShift(5 * HOUR, 30);
    await app.startTestAlarm();
    const times = await phone.pendingTimes();
    expect([times.length, times[0], times[1]]).toEqual([60, NOW + 10000, NOW + 90 * MINUTE]);
  });
});

describe('an alarm time that a change put in the past', () => {
  const brought = event('KE1201 GMP-CJU', '02-28 13:40');

  test('is told at once from the background, and only once', async () => {
    const linked = await linkedPhone([JEJU]);
    linked.phone.isInForeground = false;
    await syncTo(linked, brought);
    await waitUntil(NOW + 10 * MINUTE);
    await linked.phone.launch();
    expect(linked.phone.notifier.rung.filter(ring => ring.target)).toMatchObject([
      { rangAt: NOW, text: 'Its alarm time has already passed. Show-up 12:30 KST' }
    ]);
  });

  test('is told in the open app until it is dismissed', async () => {
    const { phone, app } = await linkedPhone([event('KE1201 GMP-CJU', '02-28 15:00')]);
    await app.changeSettings({ alarmLeadMin: 180 });
    expect(ringing(app)).toMatchObject({ isLate: true });
    await app.answerAlarm(ringing(app), 'dismiss');
    expect(ringing(await phone.launch())).toBeNull();
  });

  test('is not confused with an alarm that rang', async () => {
    const { phone } = await linkedPhone([JEJU]);
    phone.isInForeground = false;
    await waitUntil(ALARM + 30 * MINUTE);
    await phone.launch();
    expect(phone.notifier.rung).toMatchObject([{ rangAt: ALARM, text: 'Show-up 07:50 KST' }]);
  });
});

describe('arming', () => {
  test('runs never overlap, and the last change wins', async () => {
    const { phone, app } = await linkedPhone([JEJU]);
    const { schedule } = phone.notifier;
    const calls = [];
    phone.notifier.schedule = async (...ring) => {
      calls.push('(');
      await settle();
      await schedule(...ring);
      calls.push(')');
    };
    const first = app.changeSettings({ alarmLeadMin: 10 });
    await settle();
    await Promise.all([
      first,
      app.changeSettings({ alarmLeadMin: 20 }),
      app.changeSettings({ alarmLeadMin: 30 })
    ]);
    expect(calls.join('')).toMatch(/^(\(\))+$/);
    expect(await minutesAfterAlarm(phone)).toEqual([30]);
  });

  test("keeps a renamed duty's old alarm when its new one cannot be set", async () => {
    const linked = await linkedPhone([JEJU]);
    linked.phone.notifier.schedule = () => Promise.reject(new Error('refused'));
    expect(await syncTo(linked, JEJU.replace('UID:', 'UID:new '))).toEqual([ALARM]);
  });

  test('does not cancel an alarm that is due and not yet delivered', async () => {
    const { phone } = await linkedPhone([JEJU]);
    jest.setSystemTime(ALARM + 1000);
    await phone.foreground();
    expect(await minutesAfterAlarm(phone)).toEqual([0]);
  });
});

test('the live activity of a later shift starts at the first foreground within 8 hours', async () => {
  const { phone, app } = await linkedPhone([JEJU]);
  await app.startShift(13 * HOUR, 60);
  expect(phone.notifier.liveActivity).toBeNull();
  jest.setSystemTime(NOW + HOUR);
  await phone.foreground();
  expect(phone.notifier.liveActivity).toMatchObject({ ringAt: NOW + 9 * HOUR });
});
