import { answerRing, ringTime, wholeSecondAfter } from '../alarms/Answers';
import { dutyAlarmKey } from '../alarms/Queue';
import { createShift } from '../alarms/Shift';
import { faultOf } from '../Refusal';
import { withChoice } from '../roster/Choices';
import { findByRef, refTo } from '../roster/DutyRefs';
import { SECOND } from '../time/Units';
import { attempt } from './Reconcile';
import { activeAlarms } from './Selectors';

const TEST_DELAY = 10 * SECOND;

export function createAlarmActions(store, commit, { notifier }) {
  const commitAlarm = (kind, alarm) => commit({ alarms: { ...store.getState().alarms, [kind]: alarm } });

  async function answer(key, action, rangAt) {
    const state = store.getState();
    const now = Date.now();
    const alarm = activeAlarms(state, now).find(each => each.key === key);
    const next = alarm && answerRing(alarm.answer, { action, rangAt, now });
    if (!alarm || next === alarm.answer) return;

    if (alarm.duty) await commit({ choices: withChoice(state.choices, alarm.duty, { answer: next }) });
    else await commitAlarm(alarm.kind, { ...state.alarms[alarm.kind], answer: next });
  }

  const answerAndSilence = ({ key, kind }, action, rangAt) =>
    Promise.all([answer(key, action, rangAt), attempt(() => notifier.silence(kind))]);

  return {
    /** Snooze or Dismiss from inside the app. */
    answerAlarm: (alarm, action) => answerAndSilence(alarm, action, ringTime(alarm.fireAt, alarm.answer)),

    /** A tap on a notification, or on one of its buttons. */
    async respond({ action, target, rangAt }) {
      if (!target) return;
      const duty = target.kind === 'duty' ? findByRef(target, store.getState().plan.duties) : null;
      if (action === 'open')
        store.update({ tappedAlarm: { kind: target.kind, dutyRef: duty && refTo(duty) } });
      else
        await answerAndSilence(
          { kind: target.kind, key: duty ? dutyAlarmKey(duty) : target.id },
          action,
          rangAt
        );
    },

    forgetTappedAlarm: () => store.update({ tappedAlarm: null }),

    /** Gives null, or the fault that kept the alarm from being set. */
    async startShift(takeoffTimeOfDay, leadMin) {
      try {
        await commitAlarm('shift', createShift(takeoffTimeOfDay, leadMin, Date.now()));
        return null;
      } catch (error) {
        return faultOf(error);
      }
    },

    startTestAlarm: () =>
      commitAlarm('test', {
        id: `test/${Date.now()}`,
        fireAtUtc: wholeSecondAfter(Date.now(), TEST_DELAY),
        answer: null
      }),

    async requestPermission() {
      await attempt(notifier.requestPermission);
      await commit({});
    },

    openSystemSettings: () => attempt(notifier.openSystemSettings)
  };
}
