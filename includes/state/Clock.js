import { upcomingDuties } from '../roster/Chains';
import { MINUTE } from '../time/Units';

/** Moves `now` on at each minute, ring and show-up, and calls `onRing` after a ring. Gives its stop function. */
export function startClock(store, onRing) {
  let timer;

  function waitForNext() {
    const now = Date.now();
    const { arming, plan } = store.getState();
    const nextRing = [...arming.rings.values()].find(ring => ring.fireAt > now)?.fireAt ?? Infinity;
    const nextShowUp = upcomingDuties(plan.duties, now)[0]?.showUpUtc ?? Infinity;

    clearTimeout(timer);
    timer = setTimeout(
      () => {
        store.update({ now: Date.now() });
        if (Date.now() >= nextRing) onRing();
        waitForNext();
      },
      Math.min(nextRing - now, nextShowUp - now, MINUTE - (now % MINUTE))
    );
  }

  const unsubscribe = store.subscribe(
    (state, previous) => state.arming.rings !== previous.arming.rings && waitForNext()
  );
  waitForNext();

  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
}
