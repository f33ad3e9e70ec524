import { addChanges, findChanges } from '../roster/Changes';
import { planRoster } from '../roster/PlanRoster';
import { fitToStorage, mergeWithCache } from '../roster/Retention';

const MAX_UNREADABLE_KEPT = 200;

/** The roster to store after reading a feed. Nothing carries over from another source. */
export function nextRoster({ roster: cached, plan, settings, choices }, fresh, source, now) {
  const isSameSource = cached.source === source;
  const all = isSameSource ? mergeWithCache(fresh, cached, now) : fresh.entries;
  const entries = fitToStorage(all, now);
  const newChanges = () => findChanges(plan.duties, planRoster(entries, settings, choices).duties, now);

  return {
    source,
    entries,
    unreadable: fresh.unreadable.slice(0, MAX_UNREADABLE_KEPT).map(({ title, cause }) => ({ title, cause })),
    omitted: all.length - entries.length,
    changes: isSameSource ? addChanges(cached.changes, newChanges(), now) : [],
    lastSyncAt: now
  };
}
