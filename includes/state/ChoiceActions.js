import { withAlarm, withoutSilentTitle, withShowUp, withSilentTitle } from '../roster/Choices';
import { findByRef, refTo } from '../roster/DutyRefs';

export function createChoiceActions(store, commit) {
  // A sync may have replaced the plan since the screen drew this duty.
  const choose = edit => async (drawnDuty, value) => {
    const { choices, plan } = store.getState();
    const duty = findByRef(refTo(drawnDuty), plan.duties);
    if (duty) await commit({ choices: edit(choices, duty, value) });
  };

  return {
    changeSettings: change => commit({ settings: { ...store.getState().settings, ...change } }),
    setAlarm: choose(withAlarm),
    setShowUp: choose(withShowUp),
    silenceTitle: choose(withSilentTitle),
    restoreTitle: title => commit({ choices: withoutSilentTitle(store.getState().choices, title) })
  };
}
