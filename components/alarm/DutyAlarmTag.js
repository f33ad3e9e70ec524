import { localDay } from '../../includes/airports/Airports';
import { describeClock } from '../../includes/locales/Wording';
import { useCrew } from '../../includes/state/EngineContext';
import { dutyAlarmStatus } from '../../includes/state/Selectors';
import AlarmTag from './AlarmTag';

/** The alarm's time is marked against `listedDay`, or else the day of the show-up. */
export default function DutyAlarmTag({ duty, listedDay, isLarge }) {
  const { name, at } = useCrew(state => dutyAlarmStatus(state, duty));
  const time = at && describeClock(at, duty.depIata, listedDay ?? localDay(duty.showUpUtc, duty.depIata));
  return <AlarmTag name={name} time={time} isLarge={isLarge} />;
}
