import { dutyName } from '../../includes/locales/Wording';
import { BADGE_LOOKS, badgeOf } from '../roster/DutyBadge';
import { useOpenDuty } from '../roster/useOpenDuty';
import LinkRow from '../ui/LinkRow';
import Panel from '../ui/Panel';

export default function DutyLinks({ title, duties, describe }) {
  const openDuty = useOpenDuty();
  if (duties.length === 0) return null;

  return (
    <Panel title={title}>
      {duties.map(duty => (
        <LinkRow
          key={duty.id}
          icon={BADGE_LOOKS[badgeOf(duty)].icon}
          title={dutyName(duty)}
          text={describe(duty)}
          onPress={() => openDuty(duty)}
        />
      ))}
    </Panel>
  );
}
