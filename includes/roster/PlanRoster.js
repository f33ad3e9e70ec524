import { koreanDay } from '../time/Zones.js';
import { headOf } from './Chains.js';
import { NO_CHOICES } from './Choices.js';
import { linkFlights } from './Connections.js';
import { matchRefs, titleKey } from './DutyRefs.js';
import { settleGroundDuties } from './GroundDuties.js';
import { detectHomeBase, findNightStops } from './NightStops.js';
import { applyShowUp } from './ShowUp.js';

function ownSilence(entry, silentTitles) {
  if (entry.type === 'flight') return null;
  if (entry.type === 'off') return 'off';
  return entry.quiet ?? (silentTitles.length > 0 && silentTitles.includes(titleKey(entry)) ? 'title' : null);
}

const toDuty = (entry, silentTitles) => ({
  id: entry.id,
  type: entry.type,
  rawSummary: entry.rawSummary,
  flightNo: entry.flightNo,
  route: entry.route,
  depIata: entry.depIata,
  arrIata: entry.route && entry.route[entry.route.length - 1],
  depUtc: entry.depUtc,
  arrUtc: entry.arrUtc,
  day: koreanDay(entry.depUtc),
  isAllDay: entry.quiet === 'allDay',
  assumedZone: entry.assumedZone,
  reportUtc: entry.reportUtc,
  // Why it has no alarm by default: off, allDay, wholeDay, atHome, title or follows.
  silence: ownSilence(entry, silentTitles),
  follows: null,
  // For silent work that follows other work: the duty whose alarm stands for it.
  reliesOn: null,
  isConnection: false,
  isTurnaround: false,
  overlaps: false,
  choice: null,
  showUpUtc: null,
  showUpSource: null,
  alarmEnabled: false,
  fireAtUtc: null
});

/** Stored entries to duties and night stops. Each step fills in its own fields of the new duties. */
export function planRoster(entries, settings, choices = NO_CHOICES) {
  const duties = settleGroundDuties(entries.map(entry => toDuty(entry, choices.silentTitles)));
  const flights = duties.filter(duty => duty.type === 'flight');

  linkFlights(flights);
  for (const [duty, choice] of matchRefs(choices.duties, duties)) duty.choice = choice;
  for (const duty of duties) {
    applyShowUp(duty, settings);
    if (duty.follows && duty.showUpUtc === null) duty.reliesOn = headOf(duty.follows);
  }

  const detectedBase = detectHomeBase(flights);
  return { duties, nightStops: findNightStops(flights, settings.homeBase ?? detectedBase), detectedBase };
}
