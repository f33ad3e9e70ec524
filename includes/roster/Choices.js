// What the user decided about single duties. Each choice is a ref (see DutyRefs.js) with any of:
//   alarm:  'on' or 'off', against the default
//   showUp: { at, depUtc }, set by hand for the departure of that moment
//   answer: the last Snooze or Dismiss (see alarms/Answers.js)
import { refTo, titleKey } from './DutyRefs.js';
import { HISTORY } from './Limits.js';

export const NO_CHOICES = { duties: [], silentTitles: [] };

export function withChoice(choices, duty, change) {
  const choice = { ...duty.choice, ...refTo(duty), ...change };
  const others = choices.duties.filter(each => each !== duty.choice);
  return {
    ...choices,
    duties: choice.alarm || choice.showUp || choice.answer ? [...others, choice] : others
  };
}

export function withAlarm(choices, duty, isOn) {
  const ringsByDefault = duty.silence === null || Boolean(duty.choice?.showUp);
  // Back to the default rather than "off", so that a silent leg rings if the leg before it is cancelled.
  const alarm = isOn === ringsByDefault ? null : isOn ? 'on' : 'off';
  return withChoice(choices, duty, { alarm });
}

export const withShowUp = (choices, duty, at) =>
  withChoice(choices, duty, { showUp: at === null ? null : { at, depUtc: duty.depUtc } });

export function withSilentTitle(choices, duty) {
  const silentTitles = [...new Set([...choices.silentTitles, titleKey(duty)])];
  // The title now stands for this duty's own switch, so that removing it brings every alarm back.
  return { ...withChoice(choices, duty, { alarm: duty.choice?.showUp ? 'off' : null }), silentTitles };
}

export const withoutSilentTitle = (choices, title) => ({
  ...choices,
  silentTitles: choices.silentTitles.filter(each => each !== title)
});

/** Points each choice at its duty as it is now, and forgets choices older than the roster's history. */
export function refreshChoices(choices, duties, now) {
  const dutyByChoice = new Map(duties.map(duty => [duty.choice, duty]));
  const refreshed = choices.duties.map(choice =>
    dutyByChoice.has(choice) ? { ...choice, ...refTo(dutyByChoice.get(choice)) } : choice
  );
  return { ...choices, duties: refreshed.filter(choice => choice.depUtc > now - HISTORY) };
}
