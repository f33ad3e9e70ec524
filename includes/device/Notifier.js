// The phone's Notifier. docs/architecture.md describes the interface.
import * as Linking from 'expo-linking';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import { endLiveActivity, onLiveActivityTap, startLiveActivity } from './LiveActivity';
import { createScheduleGuard } from './ScheduleGuard';

// A channel cannot change once it is made, so a change needs a new id.
const ALARM_CHANNEL = 'alarms-v1';
const NOTICE_CHANNEL = 'roster-changes-v1';
const ALARM_CATEGORY = 'alarm';
const ALARM_SOUND = 'show_up.wav';
const ACTIONS = ['snooze', 'dismiss'];

const isAndroid = () => Platform.OS === 'android';

// A background task gets the raw bundle, whose data is still JSON.
const dataOf = ({ content }) => content.data ?? JSON.parse(content.dataString ?? '{}');

export function readResponse({ actionIdentifier, notification }) {
  const { target, fireAt } = dataOf(notification.request);
  return { action: ACTIONS.includes(actionIdentifier) ? actionIdentifier : 'open', target, rangAt: fireAt };
}

async function readPermission() {
  const { status, granted, canAskAgain } = await Notifications.getPermissionsAsync();
  if (status === 'granted') return 'granted';
  // Android 13 says "denied" before it has ever asked.
  return canAskAgain && !granted ? 'undetermined' : 'denied';
}

const alarmContent = (fireAt, { title, text, target }) => ({
  title,
  body: text,
  // iOS reads a date trigger back only as its first interval, so the time travels here.
  data: { target, fireAt },
  sound: ALARM_SOUND,
  categoryIdentifier: ALARM_CATEGORY,
  interruptionLevel: 'timeSensitive',
  priority: Notifications.AndroidNotificationPriority.MAX
});

async function prepareChannels(labels) {
  await Notifications.setNotificationChannelAsync(ALARM_CHANNEL, {
    name: labels.alarms,
    importance: Notifications.AndroidImportance.MAX,
    sound: ALARM_SOUND,
    audioAttributes: {
      usage: Notifications.AndroidAudioUsage.ALARM,
      contentType: Notifications.AndroidAudioContentType.SONIFICATION
    },
    enableVibrate: true,
    vibrationPattern: [0, 900, 400, 900, 400, 900],
    lockscreenVisibility: Notifications.AndroidNotificationVisibility.PUBLIC
  });
  await Notifications.setNotificationChannelAsync(NOTICE_CHANNEL, {
    name: labels.changes,
    importance: Notifications.AndroidImportance.HIGH
  });
}

export function createNotifier() {
  const { permission, assertCanSchedule } = createScheduleGuard(readPermission);
  // With no handler, a notification that comes while the app is open is dropped.
  Notifications.setNotificationHandler({
    handleNotification: async () => ({
      shouldShowBanner: true,
      shouldShowList: true,
      shouldPlaySound: true,
      shouldSetBadge: false
    })
  });

  return {
    isPhone: true,
    permission,
    startLiveActivity,
    endLiveActivity,
    openSystemSettings: () => Linking.openSettings(),

    async prepare(labels) {
      if (isAndroid()) await prepareChannels(labels);
      // On iOS a background action never reaches an app that was killed.
      const options = { opensAppToForeground: !isAndroid() };
      await Notifications.setNotificationCategoryAsync(
        ALARM_CATEGORY,
        ACTIONS.map(identifier => ({ identifier, buttonTitle: labels[identifier], options }))
      );
    },

    async requestPermission() {
      await Notifications.requestPermissionsAsync({
        ios: { allowAlert: true, allowSound: true, allowBadge: false }
      });
    },

    async health() {
      if (!isAndroid()) {
        const { status, ios } = await Notifications.getPermissionsAsync();
        return { isSoundOff: status === 'granted' && !ios.allowsSound, isChannelBlocked: false };
      }
      const channel = await Notifications.getNotificationChannelAsync(ALARM_CHANNEL);
      return {
        isSoundOff: channel?.sound === null || channel?.importance < Notifications.AndroidImportance.DEFAULT,
        isChannelBlocked: channel?.importance === Notifications.AndroidImportance.NONE
      };
    },

    async schedule(id, fireAt, body) {
      await assertCanSchedule(fireAt);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: alarmContent(fireAt, body),
        trigger: {
          type: Notifications.SchedulableTriggerInputTypes.DATE,
          date: fireAt,
          channelId: ALARM_CHANNEL
        }
      });
    },

    async present(id, body) {
      const isAlarm = Boolean(body.target);
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: isAlarm
          ? alarmContent(Date.now(), body)
          : { title: body.title, body: body.text, sound: true },
        trigger: isAndroid() ? { channelId: isAlarm ? ALARM_CHANNEL : NOTICE_CHANNEL } : null
      });
    },

    cancel: id => Notifications.cancelScheduledNotificationAsync(id),

    async pending() {
      const requests = await Notifications.getAllScheduledNotificationsAsync();
      return requests.map(request => ({ id: request.identifier, fireAt: dataOf(request).fireAt }));
    },

    async silence(kind) {
      for (const { request } of await Notifications.getPresentedNotificationsAsync()) {
        if (dataOf(request).target?.kind === kind)
          await Notifications.dismissNotificationAsync(request.identifier);
      }
    },

    onResponse(listener) {
      function forward(response) {
        Notifications.clearLastNotificationResponse();
        listener(readResponse(response));
      }
      const subscriptions = [
        Notifications.addNotificationResponseReceivedListener(forward),
        onLiveActivityTap(() => listener({ action: 'open', target: { kind: 'shift' } }))
      ];
      const launchedBy = Notifications.getLastNotificationResponse();
      if (launchedBy) forward(launchedBy);
      return () => subscriptions.forEach(subscription => subscription.remove());
    }
  };
}
