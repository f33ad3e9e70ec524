import { createScheduleGuard } from '../../includes/device/ScheduleGuard.js';

/** The in-memory Notifier. Beside the interface it has `rung`, `liveActivity`, `setup` and `respond`. */
export function createMemoryNotifier() {
  const waiting = new Map();
  const listeners = new Set();
  const { permission, assertCanSchedule } = createScheduleGuard(() => notifier.setup.permission);

  const notifier = {
    isPhone: true,
    rung: [],
    liveActivity: null,
    settingsOpened: 0,
    setup: { permission: 'granted', isSoundOff: false, isChannelBlocked: false },

    prepare: async () => {},
    permission,
    health: async () => ({
      isSoundOff: notifier.setup.isSoundOff,
      isChannelBlocked: notifier.setup.isChannelBlocked
    }),
    pending: async () => Array.from(waiting, ([id, { fireAt }]) => ({ id, fireAt })),
    silence: async () => {},

    async requestPermission() {
      if (notifier.setup.permission === 'undetermined') notifier.setup.permission = 'granted';
    },
    async openSystemSettings() {
      notifier.settingsOpened += 1;
    },
    async startLiveActivity(props) {
      notifier.liveActivity = props;
    },
    async endLiveActivity() {
      notifier.liveActivity = null;
    },
    async present(id, body) {
      notifier.rung.push({ id, rangAt: Date.now(), ...body });
    },
    async cancel(id) {
      clearTimeout(waiting.get(id)?.timer);
      waiting.delete(id);
    },
    async schedule(id, fireAt, body) {
      await assertCanSchedule(fireAt);
      clearTimeout(waiting.get(id)?.timer);
      const ring = () => waiting.delete(id) && notifier.present(id, body);
      waiting.set(id, { fireAt, timer: timerAt(fireAt, ring) });
    },
    onResponse(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    respond(action, { target, rangAt } = notifier.rung.at(-1)) {
      listeners.forEach(listener => listener({ action, target, rangAt }));
    }
  };
  return notifier;
}

/** A timer over 2³¹ ms would fire at once, and no test waits that long. */
export const timerAt = (instant, callback) =>
  instant - Date.now() < 2 ** 31 ? setTimeout(callback, instant - Date.now()) : undefined;
