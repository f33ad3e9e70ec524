// A stand-in for expo-notifications 57 that keeps the quirks of its native code:
// ExpoSchedulingDelegate.kt, ExpoHandlingDelegate.kt, NotificationPermissionsModule.kt and TriggerRecords.swift.
import { timerAt } from './memoryNotifier.js';

const IOS_LIMIT = 64;

export const AndroidImportance = { NONE: 2, LOW: 4, DEFAULT: 5, HIGH: 6, MAX: 7 };
export const AndroidAudioUsage = { ALARM: 4 };
export const AndroidAudioContentType = { SONIFICATION: 4 };
export const AndroidNotificationVisibility = { PUBLIC: 1 };
export const AndroidNotificationPriority = { MAX: 'max' };
export const SchedulableTriggerInputTypes = { DATE: 'date' };
export const DEFAULT_ACTION_IDENTIFIER = 'expo.modules.notifications.actions.DEFAULT';

/** Stands in for react-native's Platform. */
export const Platform = { OS: 'ios' };

const isAndroid = () => Platform.OS === 'android';

function unschedule(id) {
  clearTimeout(system.timers.get(id));
  system.timers.delete(id);
  system.listed.delete(id);
}

async function deliver(request) {
  unschedule(request.identifier);
  const behaviour = system.isInForeground
    ? await system.handler?.handleNotification()
    : { shouldShowBanner: true, shouldPlaySound: true };
  const channel = system.channels.get(request.trigger?.channelId);
  if (!behaviour?.shouldShowBanner || channel?.importance === AndroidImportance.NONE) return;

  const sound = isAndroid() ? (channel?.sound ?? 'default') : request.content.sound;
  system.presented.push({ request, channel, sound: behaviour.shouldPlaySound ? sound : null });
}

function setTimer(request) {
  system.timers.set(
    request.identifier,
    timerAt(request.trigger.date, () => deliver(request))
  );
}

/** The phone around the library. */
export const system = {
  reset(os, permission = 'granted') {
    Platform.OS = os;
    Object.assign(system, { permission, isInForeground: true, presented: [], categories: {} });
    Object.assign(system, { listed: new Map(), timers: new Map(), channels: new Map(), task: null });
    system.killApp();
  },

  killApp: () => Object.assign(system, { handler: null, listeners: new Set(), lastResponse: null }),

  /** Android drops the app's alarms, but the library's own list still has them. */
  forceStop() {
    system.killApp();
    if (!isAndroid()) return;
    system.timers.forEach(timer => clearTimeout(timer));
    system.timers.clear();
  },

  /** Alarms come back, except those whose time passed while the phone was off. */
  reboot(downFor) {
    system.killApp();
    system.timers.forEach(timer => clearTimeout(timer));
    jest.advanceTimersByTime(downFor);
    system.listed.forEach(request =>
      request.trigger.date > Date.now() ? setTimer(request) : unschedule(request.identifier)
    );
  },

  /** The times at which the phone will really ring, whatever the library lists. */
  armedTimes: () =>
    [...system.timers.keys()].map(id => system.listed.get(id).trigger.date).sort((a, b) => a - b),

  /** In the background, Android hands a button press to the task, in raw form, and to the listeners too. */
  respond(actionIdentifier, { request } = system.presented.at(-1)) {
    if (isAndroid() && !system.isInForeground && actionIdentifier !== DEFAULT_ACTION_IDENTIFIER) {
      const content = { dataString: JSON.stringify(request.content.data) };
      system.task?.({ data: { actionIdentifier, notification: { request: { ...request, content } } } });
    }
    const response = { actionIdentifier, notification: { request } };
    system.lastResponse = response;
    system.listeners.forEach(listener => listener(response));
  },

  definedTasks: new Map()
};

export async function getPermissionsAsync() {
  const granted = system.permission === 'granted';
  const status = isAndroid() && !granted ? 'denied' : system.permission;
  return { status, granted, canAskAgain: system.permission !== 'denied', ios: { allowsSound: granted } };
}

export async function requestPermissionsAsync() {
  if (system.permission === 'undetermined') system.permission = 'granted';
}

export async function scheduleNotificationAsync(input) {
  const request = JSON.parse(JSON.stringify(input));
  if (request.trigger?.type !== 'date') return deliver(request);
  if (!isAndroid() && Math.floor(request.trigger.date / 1000) * 1000 <= Date.now()) {
    throw new Error('ERR_NOTIFICATIONS_FAILED_TO_SCHEDULE');
  }
  unschedule(request.identifier);
  // Neither platform reports these two.
  if (request.trigger.date < Date.now() || (!isAndroid() && system.listed.size >= IOS_LIMIT)) return;
  system.listed.set(request.identifier, request);
  setTimer(request);
}

export async function setNotificationChannelAsync(id, channel) {
  system.channels.set(id, { ...(system.channels.get(id) ?? channel), name: channel.name });
}

export async function dismissNotificationAsync(id) {
  system.presented = system.presented.filter(({ request }) => request.identifier !== id);
}

export function addNotificationResponseReceivedListener(listener) {
  system.listeners.add(listener);
  return { remove: () => system.listeners.delete(listener) };
}

export const setNotificationHandler = handler => (system.handler = handler);
export const setNotificationCategoryAsync = async (id, actions) => (system.categories[id] = actions);
export const getNotificationChannelAsync = async id => system.channels.get(id) ?? null;
export const cancelScheduledNotificationAsync = async id => unschedule(id);
export const getAllScheduledNotificationsAsync = async () => [...system.listed.values()];
export const getPresentedNotificationsAsync = async () => system.presented;
export const getLastNotificationResponse = () => system.lastResponse;
export const clearLastNotificationResponse = () => (system.lastResponse = null);
export const registerTaskAsync = async name => (system.task = system.definedTasks.get(name));
