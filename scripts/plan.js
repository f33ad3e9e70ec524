// Prints what the app would do with a roster. See docs/rules.md.
import { readFileSync, statSync } from 'node:fs';
import { parseArgs } from 'node:util';
import { DateTime } from 'luxon';
import { listAlarms, wantedRings } from '../includes/alarms/Queue.js';
import { Refusal } from '../includes/Refusal.js';
import { MAX_FEED_BYTES, tooLarge } from '../includes/roster/Limits.js';
import { planRoster } from '../includes/roster/PlanRoster.js';
import { isGarbled } from '../includes/roster/PlainText.js';
import { readRoster } from '../includes/roster/ReadRoster.js';
import { DEFAULT_SETTINGS, findSettingFault } from '../includes/roster/SettingRules.js';

const USAGE = 'Usage: node scripts/plan.js FILE [--now ISO] [--settings JSON]';

const iso = instant => (instant === null ? null : new Date(instant).toISOString());

function readNow(text) {
  if (text === undefined) return Date.now();
  const time = DateTime.fromISO(text, { zone: 'Asia/Seoul' });
  if (!time.isValid) throw new Refusal('usage', '--now must be an ISO time such as 2027-03-01T09:00+09:00');
  return time.toMillis();
}

function readSettings(text = '{}') {
  let given = null;
  try {
    given = JSON.parse(text);
  } catch {
    // Refused below, along with JSON that is not an object.
  }
  if (given?.constructor !== Object) throw new Refusal('usage', '--settings must be a JSON object');

  // These two are kept apart from the settings, and do not shape a plan.
  const { rosterUrl, lastSyncAt, ...settings } = given;
  const fault = findSettingFault(settings);
  if (fault) throw new Refusal('usage', `--settings: ${fault}`);
  return { ...DEFAULT_SETTINGS, ...settings };
}

const describeDuty = duty => ({
  id: duty.id,
  type: duty.type,
  flightNo: duty.flightNo,
  depIata: duty.depIata,
  arrIata: duty.arrIata,
  depUtc: iso(duty.depUtc),
  arrUtc: iso(duty.arrUtc),
  isConnection: duty.isConnection,
  isTurnaround: duty.isTurnaround,
  overlaps: duty.overlaps,
  reportUtc: iso(duty.reportUtc),
  showUpUtc: iso(duty.showUpUtc),
  showUpSource: duty.showUpSource,
  silence: duty.silence,
  followsId: duty.follows?.id ?? null,
  assumedZone: duty.assumedZone,
  rawSummary: duty.rawSummary
});

function main() {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: { now: { type: 'string' }, settings: { type: 'string' }, help: { type: 'boolean' } }
  });
  if (values.help) return USAGE;
  if (positionals.length !== 1) throw new Refusal('usage', USAGE);

  const now = readNow(values.now);
  const settings = readSettings(values.settings);
  if (statSync(positionals[0]).size > MAX_FEED_BYTES) throw tooLarge();

  const { entries, unreadable } = readRoster(readFileSync(positionals[0], 'utf8'), now);
  const { duties, nightStops, detectedBase } = planRoster(entries, settings);
  if (duties.some(isGarbled))
    console.error('Some titles are not UTF-8 text, so their words were not understood.');

  const plan = {
    duties: duties.map(describeDuty),
    nightStops: nightStops.map(({ stationIata, startUtc, endUtc, minutes }) => ({
      stationIata,
      startUtc: iso(startUtc),
      endUtc: iso(endUtc),
      minutes
    })),
    alarms: wantedRings(listAlarms({ duties }, now), settings, now).map(ring => ({
      dutyId: ring.alarm.duty.id,
      fireAtUtc: iso(ring.fireAt)
    })),
    homeBase: settings.homeBase ?? detectedBase,
    unreadable: unreadable.length,
    unreadableEntries: unreadable
  };
  return JSON.stringify(plan, null, 2);
}

try {
  console.log(main());
} catch (error) {
  // Refusals, file errors and argument errors have a code. Anything else is a bug, and keeps its stack.
  if (!error.code) throw error;
  console.error(error.message);
  process.exitCode = 1;
}
