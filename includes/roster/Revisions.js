import { SEOUL, toInstant } from '../time/Zones.js';

function revisionKey({ uid, replaces, meaning }) {
  const occurrence =
    replaces && (replaces.time ? toInstant(replaces.time.wall, replaces.time.zone ?? SEOUL) : '?');
  return `${meaning.flightNo}|${occurrence}|${uid}`;
}

/** Among events with one UID, RECURRENCE-ID and flight number, keeps those with the highest SEQUENCE. */
export function latestRevisions(events) {
  const highest = new Map();
  const revisedUids = new Set();

  for (const event of events) {
    // A revision that cannot be read must not take a readable one's alarm with it.
    if (event.sequence > 0 && event.uid && (event.start || event.isCancelled)) {
      const key = revisionKey(event);
      highest.set(key, Math.max(event.sequence, highest.get(key) ?? 0));
      revisedUids.add(event.uid);
    }
  }
  if (revisedUids.size === 0) return events;
  return events.filter(
    event => !revisedUids.has(event.uid) || !(event.sequence < highest.get(revisionKey(event)))
  );
}
