import { isKoreanAirport, localZone } from '../airports/Airports.js';
import { HOUR, MINUTE } from '../time/Units.js';
import { lastLocalTime } from '../time/Zones.js';

const HAND_SET_REACH = 12 * HOUR;

/** The instant meant by a local time of day. Null when it is likelier a slip, such as just after departure. */
export function handSetShowUp(duty, timeOfDay) {
  const at = lastLocalTime(duty.depUtc, timeOfDay, localZone(duty.depIata));
  return duty.depUtc - at <= HAND_SET_REACH ? at : null;
}

/** The offset that applies to a duty, as { minutes, source }. */
export function offsetFor(duty, settings) {
  if (duty.type !== 'flight') return { minutes: 0, source: 'start' };
  const atAirport = settings.airportOffsetsMin[duty.depIata];
  if (atAirport !== undefined) return { minutes: atAirport, source: 'airport' };
  return duty.route?.every(isKoreanAirport)
    ? { minutes: settings.showUpOffsetDomesticMin, source: 'domestic' }
    : { minutes: settings.showUpOffsetIntlMin, source: 'international' };
}

/** Sets a duty's show-up, where that came from, and its alarm time. */
export function applyShowUp(duty, settings) {
  const byHand = duty.choice?.showUp;
  const alarm = duty.choice?.alarm;
  // A date has no time to report at.
  if (duty.type === 'off' || duty.silence === 'allDay') return;
  if (duty.silence !== null && alarm !== 'on' && !byHand) return;

  const offset = offsetFor(duty, settings);
  duty.showUpUtc = duty.depUtc - offset.minutes * MINUTE;
  duty.showUpSource = offset.source;

  if (byHand) {
    duty.showUpUtc = byHand.at + Math.min(0, duty.depUtc - byHand.depUtc);
    duty.showUpSource = 'hand';
  } else if (duty.reportUtc !== null && duty.reportUtc < duty.showUpUtc) {
    duty.showUpUtc = duty.reportUtc;
    duty.showUpSource = 'roster';
  }
  duty.alarmEnabled = alarm !== 'off';
  duty.fireAtUtc = duty.showUpUtc - settings.alarmLeadMin * MINUTE;
}
