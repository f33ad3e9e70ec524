import { reviewLedger } from '../alarms/Ledger';
import { dutyAlarm, dutyAlarmKey, ringId, wantedRings } from '../alarms/Queue';
import { wantsLiveActivity } from '../alarms/Shift';
import { alarmMessage, liveActivityProps, notifierLabels } from '../locales/AlarmWording';
import { refTo } from '../roster/DutyRefs';
import { attempt, reconcileRings } from './Reconcile';
import { isLocked } from './Records';
import { activeAlarms, ringingDuties } from './Selectors';

const PLAN_INPUTS = ['roster', 'settings', 'choices', 'alarms'];

// The target is how a response finds its alarm again, maybe several syncs later.
const describe = alarm => ({
  ...alarmMessage(alarm),
  target: { kind: alarm.kind, ...(alarm.duty ? refTo(alarm.duty) : { id: alarm.key }) }
});

/** Gives `arm`, which makes the phone's alarms match the state. Runs never overlap and never reject. */
export function createArming(store, records, { notifier, surroundings }) {
  async function tellOfLateAlarms(state, rings, now) {
    const isArmed = duty => rings.get(ringId('alarm', dutyAlarmKey(duty)))?.isSet;
    const { ledger, late } = reviewLedger(state.alarms.ledger, ringingDuties(state), isArmed, now);

    // With the app open, its own dialog tells them.
    for (const duty of surroundings.isInForeground() ? [] : late) {
      const alarm = dutyAlarm(duty, ledger, now);
      await attempt(() => notifier.present(ringId('late', alarm.key), describe(alarm)));
    }
    if (JSON.stringify(ledger) !== JSON.stringify(state.alarms.ledger)) {
      await records.save({ alarms: { ...store.getState().alarms, ledger } });
    }
  }

  const showShift = (shift, now) =>
    wantsLiveActivity(shift, now)
      ? notifier.startLiveActivity(liveActivityProps(shift, now))
      : notifier.endLiveActivity();

  async function run() {
    await attempt(() => notifier.prepare(notifierLabels()));
    const permission = await attempt(notifier.permission, 'undetermined');
    const health = await attempt(notifier.health, {});

    const state = store.getState();
    const now = Date.now();
    // A ring of this very instant is sounding already.
    const wanted = wantedRings(activeAlarms(state, now), state.settings, now + 1);
    // A plan made without some of the user's data must not undo one that was made with it.
    const onlyAdd = PLAN_INPUTS.some(name => isLocked(state.storageFaults, name));
    const rings = await reconcileRings(notifier, wanted, { describe, onlyAdd });

    await tellOfLateAlarms(state, rings, now);
    await attempt(() => showShift(state.alarms.shift, now));
    store.update({ now: Date.now(), arming: { ...health, permission, rings } });
  }

  let latest = Promise.resolve();
  let waiting = null;

  // Calls during a run share the one run that follows it.
  return function arm() {
    waiting ??= latest = latest.then(() => {
      waiting = null;
      return attempt(run);
    });
    return waiting;
  };
}
