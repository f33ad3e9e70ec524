// The browser's Notifier. It rings only while the page is open.
import { Asset } from 'expo-asset';
import alarmSound from '../../assets/sounds/show_up.wav';
import { MINUTE } from '../time/Units';
import { endLiveActivity, startLiveActivity } from './LiveActivity';
import { createScheduleGuard } from './ScheduleGuard';

async function readPermission() {
  // A browser with no notifications can still play the sound and show the app's own dialog.
  const state = globalThis.Notification?.permission ?? 'granted';
  return state === 'default' ? 'undetermined' : state;
}

export function createNotifier() {
  const { permission, assertCanSchedule } = createScheduleGuard(readPermission);
  const waiting = new Map();
  const listeners = new Set();
  let shown = [];
  let sound = null;

  function show(id, rangAt, { title, text, target }) {
    if (target) {
      sound?.pause();
      sound = new Audio(Asset.fromModule(alarmSound).uri);
      // Refused until the user has touched the page, which the alarm check reports.
      sound.play().catch(() => {});
    }
    try {
      const notification = new Notification(title, {
        body: text,
        tag: `${id}@${rangAt}`,
        requireInteraction: true
      });
      notification.onclick = () => {
        globalThis.focus();
        listeners.forEach(listener => listener({ action: 'open', target, rangAt }));
      };
      shown.push({ notification, kind: target?.kind });
    } catch {
      // Phone browsers have no page notifications.
    }
  }

  function cancel(id) {
    clearTimeout(waiting.get(id)?.timer);
    waiting.delete(id);
  }

  // Short waits, since a long timer overflows at 25 days and stands still while the computer sleeps.
  function wait(id, fireAt, body) {
    cancel(id);
    const left = fireAt - Date.now();
    if (left <= 0) show(id, fireAt, body);
    else waiting.set(id, { fireAt, timer: setTimeout(() => wait(id, fireAt, body), Math.min(left, MINUTE)) });
  }

  return {
    isPhone: false,
    permission,
    startLiveActivity,
    endLiveActivity,
    prepare: async () => {},
    requestPermission: async () => globalThis.Notification?.requestPermission(),
    health: async () => ({
      isSoundOff: globalThis.navigator?.userActivation?.hasBeenActive === false,
      isChannelBlocked: false
    }),
    present: async (id, body) => show(id, Date.now(), body),
    cancel: async id => cancel(id),
    pending: async () => Array.from(waiting, ([id, { fireAt }]) => ({ id, fireAt })),

    async schedule(id, fireAt, body) {
      await assertCanSchedule(fireAt);
      wait(id, fireAt, body);
    },

    async silence(kind) {
      sound?.pause();
      shown.filter(each => each.kind === kind).forEach(each => each.notification.close());
      shown = shown.filter(each => each.kind !== kind);
    },

    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    }
  };
}
