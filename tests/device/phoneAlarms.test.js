import '../support/mockNativeNotifications';
import { registerBackgroundWork } from '../../includes/device/Background';
import { createNotifier } from '../../includes/device/Notifier';
import { createEngine } from '../../includes/state/Engine';
import { DAY, MINUTE } from '../../includes/time/Units';
import { event, JEJU, kst, NOW, rawEvent, TOKYO_TURN } from '../support/calendars';
import { AndroidAudioUsage, AndroidImportance, system } from '../support/fakeExpoNotifications';
import { linkedPhone, settle, startFakeClock } from '../support/fakePhone';

const ALARM = kst('03-01 06:50');

function startOn(os, events = [JEJU]) {
  startFakeClock();
  system.reset(os);
  return linkedPhone(events, createNotifier());
}

function kill(phone) {
  phone.quit();
  system.killApp();
  phone.isInForeground = system.isInForeground = false;
}

async function ringWhileKilled(os) {
  const { phone } = await startOn(os);
  kill(phone);
  await jest.advanceTimersByTimeAsync(ALARM - NOW);
  return phone;
}

test('Android rings on the alarm channel with our sound', async () => {
  await ringWhileKilled('android');
  expect(system.presented).toMatchObject([
    {
      sound: 'show_up.wav',
      channel: { importance: AndroidImportance.MAX, audioAttributes: { usage: AndroidAudioUsage.ALARM } }
    }
  ]);
});

test('iOS rings as time-sensitive, with buttons that open the app', async () => {
  await ringWhileKilled('ios');
  const [{ sound, request }] = system.presented;
  expect([sound, request.content.interruptionLevel]).toEqual(['show_up.wav', 'timeSensitive']);
  expect(system.categories[request.content.categoryIdentifier]).toEqual([
    { identifier: 'snooze', buttonTitle: 'Snooze 5 min', options: { opensAppToForeground: true } },
    { identifier: 'dismiss', buttonTitle: 'Dismiss', options: { opensAppToForeground: true } }
  ]);
});

test('Snooze on a killed iOS app is handled at the launch that it causes', async () => {
  const phone = await ringWhileKilled('ios');
  system.respond('snooze');
  await phone.launch();
  expect([system.armedTimes(), system.lastResponse]).toEqual([[ALARM + 5 * MINUTE], null]);
});

test('Snooze on a killed Android app runs as a task, and its second delivery changes nothing', async () => {
  const phone = await ringWhileKilled('android');
  await registerBackgroundWork(createEngine(phone));
  system.respond('snooze');
  await settle();
  expect([system.armedTimes(), system.presented]).toEqual([[ALARM + 5 * MINUTE], []]);

  jest.advanceTimersByTime(2 * MINUTE);
  await phone.launch();
  expect(system.armedTimes()).toEqual([ALARM + 5 * MINUTE]);
});

test('a launch, even offline, restores the alarms that a force-stop removed', async () => {
  const { phone } = await startOn('android');
  system.forceStop();
  expect([system.armedTimes(), await phone.pendingTimes()]).toEqual([[], [ALARM]]);
  phone.isOnline = false;
  await phone.launch();
  expect(system.armedTimes()).toEqual([ALARM]);
});

test.each(['ios', 'android'])('after a reboot of %s, later alarms stand without the app', async os => {
  const { phone } = await startOn(os, [JEJU, ...TOKYO_TURN]);
  kill(phone);
  system.reboot(DAY);
  expect(system.armedTimes()).toEqual([kst('03-03 05:30')]);
});

test("a feed that renames all 60 alarms loses none to iOS's limit", async () => {
  const daily = uid =>
    rawEvent(`UID:${uid}`, 'SUMMARY:SIM', 'DTSTART:20270301T000000Z', 'RRULE:FREQ=DAILY;COUNT=70');
  const { phone, app } = await startOn('ios', [daily('old')]);
  phone.publish(daily('new'));
  await app.sync();
  expect(system.armedTimes()).toEqual(Array.from({ length: 60 }, (_, day) => kst('03-01 08:00') + day * DAY));
});

test('a blocked Android channel is noticed at the next foreground', async () => {
  const { phone, app } = await startOn('android');
  system.channels.get('alarms-v1').importance = AndroidImportance.NONE;
  await phone.foreground();
  expect(app.state().arming.isChannelBlocked).toBe(true);
});

test('a background refresh moves the alarm and tells of the change', async () => {
  const { phone } = await startOn('android');
  kill(phone);
  jest.advanceTimersByTime(60 * MINUTE);
  phone.publish(event('KE1201 GMP-CJU', '03-01 08:00', '03-01 09:10'));
  await registerBackgroundWork(createEngine(phone));
  await system.definedTasks.get('roster-refresh')();

  expect(system.armedTimes()).toEqual([kst('03-01 05:50')]);
  expect(system.presented).toMatchObject([
    {
      sound: 'default',
      request: { content: { body: expect.stringContaining('Mon 1 Mar 07:50 KST → Mon 1 Mar 06:50 KST') } }
    }
  ]);
});
