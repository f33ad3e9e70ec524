// Plays months of use through the real stores and the phone Notifier, on the fake of expo-notifications.
import '../support/mockNativeNotifications';
import { createNotifier } from '../../includes/device/Notifier';
import { DAY, HOUR, MINUTE } from '../../includes/time/Units';
import { NOW } from '../support/calendars';
import { system } from '../support/fakeExpoNotifications';
import { ADDRESS, createPhone, FEED_URL, settle, startFakeClock } from '../support/fakePhone';
import { generateItems, seededRandom, toCalendar } from '../support/generatedRosters';
import { planText } from '../support/plans';

const MONTHS = 200;
const WRITES = { storage: ['setItem'], secrets: ['setItem'], notifier: ['schedule', 'cancel'] };

/** The phone as one run of the app sees it. Once `writesLeft` is used up, the app is dead. */
function mortalDevice(phone) {
  const device = { ...phone, notifier: createNotifier(), writesLeft: Infinity };
  for (const [part, methods] of Object.entries(WRITES)) {
    const real = device[part];
    device[part] = { ...real };
    for (const method of methods) {
      device[part][method] = (...args) =>
        device.writesLeft-- > 0 ? real[method](...args) : new Promise(() => {});
    }
  }
  return device;
}

async function playMonth(seed) {
  const random = seededRandom(seed);
  startFakeClock();
  system.reset(random.of(['ios', 'android']));

  const phone = createPhone();
  // What the user has seen and chosen, kept apart from anything that the app stores.
  const truth = { items: generateItems(seed, random.of([40, 40, 130]), NOW), settings: {}, off: new Set() };
  const publish = () => phone.replies.set(FEED_URL, toCalendar(truth.items));
  let device;
  let app;

  async function launch() {
    system.killApp();
    device = mortalDevice(phone);
    app = await phone.launch(device);
  }

  const timesOf = duties =>
    duties
      .filter(duty => duty.alarmEnabled && duty.fireAtUtc > Date.now())
      .map(duty => duty.fireAtUtc)
      .sort((a, b) => a - b)
      .slice(0, 60);

  // Each changes the truth and gives the action that tells the app, which is safe to repeat.
  const events = {
    editRoster() {
      const item = random.of(truth.items.filter(each => each.start > Date.now() + DAY));
      const shift = (random(48) - 24) * 10 * MINUTE;
      const moved =
        item && random(3) > 0 ? [{ ...item, start: item.start + shift, end: item.end + shift }] : [];
      truth.items = truth.items.flatMap(each => (each === item ? moved : each));
      publish();
      return () => app.sync();
    },
    renameAll() {
      truth.items = truth.items.map(item => ({ ...item, uid: `r${item.uid}` }));
      truth.off = new Set([...truth.off].map(uid => `r${uid}`));
      publish();
      return () => app.sync();
    },
    failSync: () => async () => {
      phone.replies.set(FEED_URL, random.of(['<html>', 'BEGIN:VCALENDAR', new Error('dropped')]));
      app.sync();
      await settle();
      publish();
    },
    toggle() {
      const duty = random.of(app.state().plan.duties.filter(each => each.silence === null));
      const isOn = truth.off.delete(duty.id);
      if (!isOn) truth.off.add(duty.id);
      return () => app.setAlarm(duty, isOn);
    },
    changeSetting() {
      truth.settings[random.of(['alarmLeadMin', 'showUpOffsetIntlMin', 'showUpOffsetDomesticMin'])] =
        random(301);
      return () => app.changeSettings(truth.settings);
    },
    travel() {
      phone.zoneName = random.of(['Asia/Seoul', 'America/Los_Angeles', 'Europe/Paris']);
      return () => phone.foreground();
    }
  };

  publish();
  await launch();
  await app.linkRoster(ADDRESS);

  while (Date.now() < NOW + 30 * DAY) {
    const name = random.of(Object.keys(events));
    const tellApp = events[name]();
    const expectArmed = duties =>
      expect({ seed, name, armed: system.armedTimes() }).toEqual({ seed, name, armed: timesOf(duties) });

    if (random(3) === 0) {
      device.writesLeft = random(random.of([4, 130]));
      tellApp();
      await settle().then(settle);
      phone.isOnline = false;
      await launch();
      // The change may or may not have been stored, but the alarms are those of the plan on screen.
      expectArmed(app.state().plan.duties);
    }
    phone.isOnline = true;
    await tellApp();
    const wanted = planText(toCalendar(truth.items), truth.settings).duties.filter(
      duty => !truth.off.has(duty.id)
    );
    expectArmed(wanted);

    phone.quit();
    if (random(4) === 0) system.forceStop();
    if (random(4) === 0) system.reboot(random(8) * HOUR);
    jest.advanceTimersByTime(random(96 * 60) * MINUTE + 1000);
    phone.isOnline = random(2) === 0;
    await launch();
    expectArmed(wanted);
  }
}

test.each(Array.from({ length: MONTHS }, (_, month) => month + 1))(
  'in month %d no alarm is lost, doubled or orphaned',
  playMonth
);
