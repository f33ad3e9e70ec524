import { Refusal } from '../../includes/Refusal.js';
import { createEngine } from '../../includes/state/Engine.js';
import { calendar, NOW } from './calendars.js';
import { createMemoryNotifier } from './memoryNotifier.js';

export const ADDRESS = 'webcal://crew.example/roster/SeCrEt.ics';
export const FEED_URL = 'https://crew.example/roster/SeCrEt.ics';
export const NEWS_URL = 'https://news.example/documents.json';

const { setImmediate: realSetImmediate } = jest.requireActual('node:timers');

export const startFakeClock = (now = NOW) =>
  jest.useFakeTimers({ now, doNotFake: ['nextTick', 'queueMicrotask'] });

/** Lets every promise that can finish do so. */
export const settle = () => new Promise(resolve => realSetImmediate(resolve));

function memoryStorage() {
  const items = new Map();
  return {
    items,
    getItem: async key => items.get(key) ?? null,
    setItem: async (key, text) => void items.set(key, text)
  };
}

/** A phone whose storage and alarms outlive the app. `replies` maps a URL to text, a promise or an error. */
export function createPhone(notifier = createMemoryNotifier()) {
  const listeners = {};
  const listen = name => listener => {
    listeners[name] = listener;
    return () => delete listeners[name];
  };

  const phone = {
    notifier,
    storage: memoryStorage(),
    secrets: memoryStorage(),
    newsUrl: NEWS_URL,
    replies: new Map(),
    requests: [],
    language: 'en',
    zoneName: 'Asia/Seoul',
    isOnline: true,
    isInForeground: true,

    surroundings: {
      languages: () => [phone.language],
      zoneName: () => phone.zoneName,
      isInForeground: () => phone.isInForeground,
      onForeground: listen('foreground'),
      onConnection(listener) {
        listener(phone.isOnline);
        return listen('connection')(listener);
      }
    },

    async download({ url }) {
      phone.requests.push(url);
      const reply = (phone.isOnline ? phone.replies.get(url) : undefined) ?? new Refusal('unreachable');
      if (reply instanceof Error) throw reply;
      return reply;
    },

    publish: (...events) => phone.replies.set(FEED_URL, calendar(...events)),
    pendingTimes: async () => (await phone.notifier.pending()).map(ring => ring.fireAt).sort((a, b) => a - b),

    foreground() {
      listeners.foreground();
      return settle();
    },

    setOnline(isOnline) {
      phone.isOnline = isOnline;
      listeners.connection?.(isOnline);
      return settle();
    },

    /** Starts the app afresh, without its screens. */
    async launch(device = phone) {
      phone.quit?.();
      const engine = createEngine(device);
      phone.quit = engine.launch();
      await settle();
      return { ...engine, ...engine.actions, state: engine.store.getState };
    }
  };
  return phone;
}

/** A phone that has linked a roster of these events, and its running app. */
export async function linkedPhone(events, notifier) {
  const phone = createPhone(notifier);
  phone.publish(events);
  const app = await phone.launch();
  await app.linkRoster(ADDRESS);
  return { phone, app };
}
