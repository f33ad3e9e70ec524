import '../support/mockNativeNotifications';
import { createNotifier as createPhoneNotifier } from '../../includes/device/Notifier.js';
import { createNotifier as createBrowserNotifier } from '../../includes/device/Notifier.web';
import { DAY, MINUTE } from '../../includes/time/Units';
import { NOW } from '../support/calendars';
import { DEFAULT_ACTION_IDENTIFIER, system } from '../support/fakeExpoNotifications';
import { startFakeClock } from '../support/fakePhone';
import { createMemoryNotifier } from '../support/memoryNotifier';

jest.mock('expo-asset', () => ({ Asset: { fromModule: uri => ({ uri }) } }));
jest.mock('../../assets/sounds/show_up.wav', () => 'show_up.wav');

// Each gives a Notifier, the titles that have rung, and a way to tap the last of them.
const onPhone = os => permission => {
  system.reset(os, permission);
  return {
    notifier: createPhoneNotifier(),
    rung: () => system.presented.map(({ request }) => request.content.title),
    tap: () => system.respond(DEFAULT_ACTION_IDENTIFIER)
  };
};

function inBrowser(permission) {
  const shown = [];
  global.Audio = class {
    async play() {}
    pause() {}
  };
  global.Notification = class {
    static permission = permission === 'undetermined' ? 'default' : permission;
    static async requestPermission() {
      this.permission = 'granted';
    }
    constructor(title) {
      shown.push(Object.assign(this, { title }));
    }
  };
  return {
    notifier: createBrowserNotifier(),
    rung: () => shown.map(each => each.title),
    tap: () => shown.at(-1).onclick()
  };
}

function inMemory(permission) {
  const notifier = createMemoryNotifier();
  notifier.setup.permission = permission;
  return { notifier, rung: () => notifier.rung.map(each => each.title), tap: () => notifier.respond('open') };
}

const BODY = { title: 'KE701', text: 'Show-up 06:30 KST', target: { kind: 'duty', id: 'a' } };
const SOON = NOW + 10 * MINUTE;

beforeEach(() => {
  startFakeClock();
  global.focus = () => {};
});

describe.each([
  ['iOS', onPhone('ios')],
  ['Android', onPhone('android')],
  ['browser', inBrowser],
  ['in-memory', inMemory]
])('the %s Notifier', (_, create) => {
  async function start(permission = 'granted') {
    const harness = create(permission);
    await harness.notifier.prepare({});
    return harness;
  }

  test('rings once, at its time, with the app open', async () => {
    const { notifier, rung } = await start();
    await notifier.schedule('a', SOON, BODY);
    await jest.advanceTimersByTimeAsync(10 * MINUTE - 1);
    expect([rung(), await notifier.pending()]).toEqual([[], [{ id: 'a', fireAt: SOON }]]);
    await jest.advanceTimersByTimeAsync(1);
    expect([rung(), await notifier.pending()]).toEqual([['KE701'], []]);
  });

  test('replaces by id, cancels by id, and holds an alarm that is months away', async () => {
    const { notifier, rung } = await start();
    await notifier.schedule('a', SOON, BODY);
    await notifier.schedule('b', SOON, BODY);
    await notifier.schedule('a', NOW + 90 * DAY, BODY);
    await notifier.cancel('b');
    await notifier.cancel('never scheduled');
    await jest.advanceTimersByTimeAsync(20 * MINUTE);
    expect([rung(), await notifier.pending()]).toEqual([[], [{ id: 'a', fireAt: NOW + 90 * DAY }]]);
  });

  test('refuses a past time, and keeps the alarm that had the id', async () => {
    const { notifier } = await start();
    await notifier.schedule('a', SOON, BODY);
    await expect(notifier.schedule('a', NOW - 1, BODY)).rejects.toMatchObject({ code: 'inThePast' });
    expect(await notifier.pending()).toEqual([{ id: 'a', fireAt: SOON }]);
  });

  test.each(['denied', 'undetermined'])('refuses while permission is %s', async permission => {
    const { notifier } = await start(permission);
    expect(await notifier.permission()).toBe(permission);
    await expect(notifier.schedule('a', SOON, BODY)).rejects.toMatchObject({ code: 'noPermission' });
  });

  test('is healthy once permission is given', async () => {
    const { notifier } = await start('undetermined');
    await notifier.requestPermission();
    expect([await notifier.permission(), await notifier.health()]).toEqual([
      'granted',
      { isSoundOff: false, isChannelBlocked: false }
    ]);
  });

  test('presents at once, and reports a tap with its target', async () => {
    const { notifier, tap } = await start();
    const listener = jest.fn();
    notifier.onResponse(listener);
    await notifier.present('a', BODY);
    tap();
    expect(listener.mock.calls).toEqual([[{ action: 'open', target: BODY.target, rangAt: NOW }]]);
  });
});
