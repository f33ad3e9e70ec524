// What a sync keeps from the cache, and how much of a roster is stored.
import { DAY } from '../time/Units.js';
import { endOf } from './Connections.js';
import { matchRefs, refTo } from './DutyRefs.js';
import { identifyEntries } from './Identity.js';
import { HISTORY, MAX_STORED_BYTES } from './Limits.js';

const FLOWN_FLIGHT_STAY = 7 * DAY;

function droppedAfterFlying(cached, fresh, now) {
  const flown = cached.entries.filter(
    entry =>
      entry.type === 'flight' &&
      entry.depUtc <= Math.min(cached.lastSyncAt, now) &&
      now - entry.depUtc < FLOWN_FLIGHT_STAY
  );
  const refs = flown.map(refTo);
  const stillListed = new Set(matchRefs(refs, fresh.entries).values());
  return flown.filter((_, index) => !stillListed.has(refs[index]));
}

/** The fresh entries, with cached ones that the feed garbled, or dropped after they had flown. */
export function mergeWithCache(fresh, cached, now) {
  const garbledNames = new Set(fresh.unreadable.map(entry => entry.uid || entry.title));
  const freshIds = new Set(fresh.entries.map(entry => entry.id));
  const garbled = cached.entries.filter(
    entry =>
      garbledNames.has(entry.uid || entry.rawSummary) &&
      !freshIds.has(entry.id) &&
      endOf(entry) >= now - HISTORY
  );
  const kept = [...garbled, ...droppedAfterFlying(cached, fresh, now)];
  if (kept.length === 0) return fresh.entries;

  // A kept entry gives way when the feed has handed its id to another.
  const copies = kept.map(entry => ({ ...entry, id: freshIds.has(entry.id) ? null : entry.id }));
  return identifyEntries([...fresh.entries, ...copies]);
}

/** As many entries as one storage key holds, nearest first. Duties to come outrank old ones. */
export function fitToStorage(entries, now) {
  const encoder = new TextEncoder();
  const sizeOf = value => encoder.encode(JSON.stringify(value)).length + 1;
  if (sizeOf(entries) <= MAX_STORED_BYTES) return entries;

  const isOld = entry => endOf(entry) < now - FLOWN_FLIGHT_STAY;
  const nearestFirst = [...entries].sort(
    (a, b) => isOld(a) - isOld(b) || Math.abs(a.depUtc - now) - Math.abs(b.depUtc - now)
  );
  let room = MAX_STORED_BYTES;
  const kept = new Set(nearestFirst.filter(entry => room > 0 && (room -= sizeOf(entry)) > 0));
  return entries.filter(entry => kept.has(entry));
}
