import { findRinging } from '../../includes/alarms/Status';
import { alarmMessage } from '../../includes/locales/AlarmWording';
import { useCrew } from '../../includes/state/EngineContext';
import { activeAlarms } from '../../includes/state/Selectors';
import Question from '../ui/Question';
import AnswerButtons from './AnswerButtons';

export default function RingingDialog() {
  // Until the first arming run ends, it is not known whether a past alarm rang or was missed.
  const alarm = useCrew(
    state => state.arming.permission && findRinging(activeAlarms(state, state.now), state.now)
  );
  if (!alarm) return null;

  return (
    <Question {...alarmMessage(alarm)}>
      <AnswerButtons alarm={alarm} />
    </Question>
  );
}
