// Words for alarms, their sums and their changes.
import { ringTime } from '../alarms/Answers.js';
import { localDay, localZone } from '../airports/Airports.js';
import { offsetFor } from '../roster/ShowUp.js';
import { formatMarkedClock } from '../time/Formats.js';
import { MINUTE } from '../time/Units.js';
import { t } from './Translate.js';
import { describeMoment, dutyName, localAndKorean, zuluClock } from './Wording.js';

export const notifierLabels = () => ({
  alarms: t('ring.alarmChannel'),
  changes: t('ring.changeChannel'),
  snooze: t('ring.snooze'),
  dismiss: t('ring.dismiss')
});

export function alarmMessage({ duty, shift, isLate }) {
  if (shift)
    return { title: t('shift.title'), text: t('ring.takeoff', { time: zuluClock(shift.takeoffUtc) }) };
  if (!duty) return { title: t('ring.testTitle'), text: t('ring.testText') };
  const time = localAndKorean(duty.showUpUtc, duty.depIata);
  return { title: dutyName(duty), text: t(isLate ? 'ring.late' : 'ring.showUp', { time }) };
}

export function liveActivityProps(shift, now) {
  const ringAt = ringTime(shift.fireAtUtc, shift.answer);
  const title = t(shift.answer ? 'alarm.snoozed' : 'ring.shiftAt', { time: zuluClock(ringAt) });
  return { title, text: alarmMessage({ shift }).text, since: now, ringAt };
}

export function describeChange(change) {
  const [was, becomes] = [change.was, change.becomes].map(instant =>
    instant === null ? t('changes.none') : describeMoment(instant, change.depIata)
  );
  return `${dutyName(change)}\n${was} → ${becomes}`;
}

export const changesMessage = changes => ({
  title: t('changes.title'),
  text: changes.map(describeChange).join('\n')
});

/** A duty's arithmetic in its airport's time, and a note for each term that needs one. */
export function describeSum(duty, settings) {
  const listedDay = localDay(duty.depUtc, duty.depIata);
  const clock = instant => formatMarkedClock(instant, localZone(duty.depIata), listedDay);
  const offset = offsetFor(duty, settings);
  const terms = {
    departure: clock(duty.depUtc),
    offset: offset.minutes,
    airport: duty.depIata,
    formula: clock(duty.depUtc - offset.minutes * MINUTE),
    showUp: clock(duty.showUpUtc),
    lead: settings.alarmLeadMin,
    alarm: clock(duty.fireAtUtc)
  };
  const statesOtherTime = duty.reportUtc !== null && duty.reportUtc !== duty.showUpUtc;

  return {
    sum: `${t(`sum.${duty.showUpSource}`, terms)} ${t('sum.alarm', terms)}`,
    notes: [
      t(`source.${duty.showUpSource}`, terms),
      ...(statesOtherTime ? [t('source.stated', { time: clock(duty.reportUtc) })] : [])
    ]
  };
}
