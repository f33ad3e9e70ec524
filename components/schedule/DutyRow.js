import { Text } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import {
  describeClock,
  describeDays,
  describeSilence,
  describeBothSpans,
  dutyName
} from '../../includes/locales/Wording';
import { useCrew } from '../../includes/state/EngineContext';
import { DAY } from '../../includes/time/Units';
import DutyAlarmTag from '../alarm/DutyAlarmTag';
import { badgeOf } from '../roster/DutyBadge';
import DutyWarnings from '../roster/DutyWarnings';
import Cluster from '../ui/Cluster';
import Hint from '../ui/Hint';
import RowFrame from './RowFrame';

export default function DutyRow({ row: { duty, listedDay, joinsAbove, joinsBelow } }) {
  const isAhead = useCrew(state => duty.depUtc > state.now);
  const hasShowUp = duty.showUpUtc !== null;

  return (
    <RowFrame
      duty={duty}
      title={dutyName(duty)}
      badge={badgeOf(duty)}
      joinsAbove={joinsAbove}
      joinsBelow={joinsBelow}
    >
      {!duty.isAllDay && <Text variant="bodyMedium">{describeBothSpans(duty, listedDay)}</Text>}
      {duty.isAllDay && duty.arrUtc - duty.depUtc > DAY && (
        <Text variant="bodyMedium">{describeDays(duty)}</Text>
      )}
      {hasShowUp && (
        <Cluster justify="space-between">
          <Text variant="labelLarge">
            {t('ring.showUp', { time: describeClock(duty.showUpUtc, duty.depIata, listedDay) })}
          </Text>
          {isAhead && <DutyAlarmTag duty={duty} listedDay={listedDay} />}
        </Cluster>
      )}
      {!hasShowUp && duty.type !== 'off' && <Hint>{describeSilence(duty)}</Hint>}
      {isAhead && <DutyWarnings duty={duty} />}
    </RowFrame>
  );
}
