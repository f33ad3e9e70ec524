// What is stored, a key each, as { version, data }. Each is also the store's field of the same name.
// To change a shape, add a function from the old data to the new at the end of its `migrations`.
import { NO_CHOICES } from '../roster/Choices';
import { DEFAULT_SETTINGS, findSettingFault } from '../roster/SettingRules';

/** A roster's `source` is this, or the id of the link that it came from. */
export const SAMPLE = 'sample';

export const NO_ROSTER = {
  source: null,
  entries: [],
  unreadable: [],
  omitted: 0,
  changes: [],
  lastSyncAt: null
};

const isText = value => typeof value === 'string';
const isTime = value => Number.isFinite(value) && Math.abs(value) < 8e15;
const isTimeOrNull = value => value === null || isTime(value);
const isRef = ref => isText(ref.id) && isTime(ref.depUtc);
const isNamed = ({ rawSummary, route }) => isText(rawSummary) && (route === null || Array.isArray(route));
const isAnswer = answer => !answer || (isTime(answer.at) && isTimeOrNull(answer.snoozedUntil));
const isAlarm = alarm => alarm === null || (isTime(alarm.fireAtUtc) && isAnswer(alarm.answer));

// A check may also throw: both mean that the data is damaged.
export const FORMATS = {
  settings: {
    migrations: [],
    blank: DEFAULT_SETTINGS,
    isValid: settings =>
      Object.keys(DEFAULT_SETTINGS).every(name => name in settings) && !findSettingFault(settings)
  },
  link: {
    migrations: [],
    isSecret: true,
    blank: null,
    isValid: link => link === null || (isText(link.id) && Boolean(new URL(link.address)))
  },
  roster: {
    migrations: [],
    blank: NO_ROSTER,
    isValid: ({ entries, unreadable, changes, lastSyncAt }) =>
      entries.every(
        entry => isRef(entry) && isNamed(entry) && isTimeOrNull(entry.arrUtc) && isTimeOrNull(entry.reportUtc)
      ) &&
      unreadable.every(entry => isText(entry.title)) &&
      changes.every(
        change => isRef(change) && isNamed(change) && isTimeOrNull(change.was) && isTimeOrNull(change.becomes)
      ) &&
      isTimeOrNull(lastSyncAt)
  },
  choices: {
    migrations: [],
    blank: NO_CHOICES,
    isValid: ({ duties, silentTitles }) =>
      silentTitles.every(isText) &&
      duties.every(
        choice =>
          isRef(choice) &&
          isAnswer(choice.answer) &&
          (!choice.showUp || isTime(choice.showUp.at + choice.showUp.depUtc))
      )
  },
  alarms: {
    migrations: [],
    blank: { shift: null, test: null, ledger: {} },
    isValid: ({ shift, test, ledger }) =>
      isAlarm(shift) &&
      isAlarm(test) &&
      (!shift || isTime(shift.takeoffUtc)) &&
      Object.values(ledger).every(warning => isTime(warning.at))
  },
  news: {
    migrations: [],
    blank: [],
    isValid: items =>
      items.every(
        item =>
          isText(item.title) && isText(item.source) && isTime(item.publishedAt) && /^https?:/i.test(item.url)
      )
  }
};
