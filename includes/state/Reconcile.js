// Brings a Notifier's pending rings into line with the wanted ones.
import { MINUTE } from '../time/Units';

const IOS_PENDING_LIMIT = 64;
// A ring that is due and still listed may be about to sound.
const DELIVERY_GRACE = 2 * MINUTE;

/** Runs a device call, and gives `fallback` if it fails: one failure must not stop the other alarms. */
export async function attempt(call, fallback) {
  try {
    return await call();
  } catch {
    return fallback;
  }
}

/**
 * Schedules every ring again, since Android lists alarms that a force-stop has removed. Gives a Map from
 * each ring's id to { fireAt, isSet }. With `onlyAdd`, nothing pending is cancelled or moved later.
 */
export async function reconcileRings(notifier, wanted, { describe, onlyAdd }) {
  const readPending = async () =>
    new Map((await attempt(notifier.pending, [])).map(ring => [ring.id, ring.fireAt]));
  const isDue = fireAt => fireAt <= Date.now() && Date.now() - fireAt < DELIVERY_GRACE;
  const cancelAll = async ids => {
    for (const id of ids) await attempt(() => notifier.cancel(id));
  };

  const before = await readPending();
  const wantedIds = new Set(wanted.map(ring => ring.id));
  const leftovers = [...before.keys()]
    .filter(id => !onlyAdd && !wantedIds.has(id) && !isDue(before.get(id)))
    .sort((a, b) => before.get(b) - before.get(a));

  const scheduled = new Set();
  let count = before.size;
  for (const { id, fireAt, alarm } of wanted) {
    // Leftovers go last, so that a kill half way loses nothing. Only iOS's limit takes the farthest sooner.
    if (!before.has(id) && ++count > IOS_PENDING_LIMIT) await cancelAll(leftovers.splice(0, 1));
    const keepsEarlier = onlyAdd && before.get(id) > Date.now() && before.get(id) < fireAt;
    await attempt(async () => {
      await notifier.schedule(id, keepsEarlier ? before.get(id) : fireAt, describe(alarm));
      scheduled.add(id);
    });
  }
  // When a feed renames a duty and its new ring fails, the old one is all that the user has.
  const failedTimes = new Set(wanted.filter(ring => !scheduled.has(ring.id)).map(ring => ring.fireAt));
  await cancelAll(leftovers.filter(id => !failedTimes.has(before.get(id))));

  const after = await readPending();
  const isSet = ({ id, fireAt }) =>
    (scheduled.has(id) && after.get(id) === fireAt) || (isDue(fireAt) && before.get(id) === fireAt);
  return new Map(wanted.map(ring => [ring.id, { fireAt: ring.fireAt, isSet: isSet(ring) }]));
}
