import { alarmState } from '../../includes/alarms/Answers';
import { shiftAlarm } from '../../includes/alarms/Queue';
import { alarmStatus } from '../../includes/alarms/Status';
import { t } from '../../includes/locales/Translate';
import { describeDate, zuluClock } from '../../includes/locales/Wording';
import { useCrew } from '../../includes/state/EngineContext';
import { UTC } from '../../includes/time/Zones';
import AlarmTag from '../alarm/AlarmTag';
import AnswerButtons from '../alarm/AnswerButtons';
import PermissionNotice from '../alarm/PermissionNotice';
import Cluster from '../ui/Cluster';
import Countdown from '../ui/Countdown';
import Figure from '../ui/Figure';
import Hint from '../ui/Hint';
import Panel from '../ui/Panel';
import { CENTRED } from '../ui/Tokens';
import ShiftForm from './ShiftForm';

function RunningShift({ shift, state }) {
  const alarm = shiftAlarm(shift);
  const { name, at } = useCrew(({ arming, now }) => alarmStatus(alarm, arming, now));
  const figure = (label, instant) => (
    <Figure label={t(label)} value={zuluClock(instant)} note={describeDate(instant, UTC)} />
  );

  return (
    <>
      <Hint variant="labelLarge" style={CENTRED}>
        {t(`shiftState.${state}`, { times: shift.answer?.snoozeCount })}
      </Hint>
      <Countdown target={at} />
      <Cluster>
        {figure('shift.alarm', at)}
        {figure('shift.takeoff', shift.takeoffUtc)}
      </Cluster>
      <Cluster justify="center">
        <AlarmTag name={name} time={zuluClock(at)} isLarge />
      </Cluster>
      <AnswerButtons alarm={alarm} canSnooze={state === 'firing'} />
    </>
  );
}

export default function ShiftPanel() {
  const shift = useCrew(({ alarms }) => alarms.shift);
  const state = useCrew(({ now }) => shift && alarmState(shift.fireAtUtc, shift.answer, now));

  return (
    <Panel title={t('shift.title')}>
      <PermissionNotice />
      {state === 'dismissed' && <Hint>{t('shiftState.dismissed')}</Hint>}
      {shift && state !== 'dismissed' ? <RunningShift shift={shift} state={state} /> : <ShiftForm />}
    </Panel>
  );
}
