import { dutyAlarm, listAlarms } from '../alarms/Queue';
import { alarmStatus, allowsRinging } from '../alarms/Status';
import { DAY } from '../time/Units';
import { UTC, zoneNamed } from '../time/Zones';
import { isLocked } from './Records';
import { SAMPLE } from './StoredFormats';

export const isSample = state => state.roster.source === SAMPLE;

// An invented duty must never wake anyone. In a browser it may ring, to show how that goes.
const isRosterMuted = state => isSample(state) && state.isPhone;

export const ringingDuties = state => (isRosterMuted(state) ? [] : state.plan.duties);

export const activeAlarms = (state, now) =>
  listAlarms({ duties: ringingDuties(state), ...state.alarms }, now);

/** As alarmStatus, with three more names: silent, off and sample. */
export function dutyAlarmStatus(state, duty) {
  if (duty.fireAtUtc === null) return { name: 'silent', at: null };
  if (!duty.alarmEnabled) return { name: 'off', at: duty.fireAtUtc };
  if (isRosterMuted(state)) return { name: 'sample', at: duty.fireAtUtc };
  return alarmStatus(dutyAlarm(duty, state.alarms.ledger, state.now), state.arming, state.now);
}

export const hasRealRoster = state => state.roster.source !== null && !isSample(state);

/** There is a roster, but neither storage nor a sync has given it. */
export const isRosterMissing = ({ roster, link, storageFaults }) =>
  roster.source === null && (link !== null || isLocked(storageFaults, 'roster'));

export const isRosterStale = state => hasRealRoster(state) && state.now - state.roster.lastSyncAt > DAY;

export const failedRingCount = ({ arming }) =>
  arming.permission === 'granted' ? [...arming.rings.values()].filter(ring => !ring.isSet).length : 0;

export const setRingTimes = ({ arming }) =>
  [...arming.rings.values()].filter(ring => ring.isSet).map(ring => ring.fireAt);

export const canRing = ({ arming }) => allowsRinging(arming);

export const phoneZone = state => zoneNamed(state.phoneZoneName) ?? UTC;
