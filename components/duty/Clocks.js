import { t } from '../../includes/locales/Translate';
import { describeDate } from '../../includes/locales/Wording';
import { useCrew } from '../../includes/state/EngineContext';
import { phoneZone } from '../../includes/state/Selectors';
import { formatSeconds } from '../../includes/time/Formats';
import { UTC } from '../../includes/time/Zones';
import Cluster from '../ui/Cluster';
import Figure from '../ui/Figure';
import { useSecond } from '../ui/useSecond';

export default function Clocks() {
  const now = useSecond();
  const zone = useCrew(phoneZone);
  return (
    <Cluster>
      <Figure label={t('time.zulu')} value={`${formatSeconds(now, UTC)}Z`} note={describeDate(now, UTC)} />
      <Figure label={t('time.phone')} value={formatSeconds(now, zone)} note={describeDate(now, zone)} />
    </Cluster>
  );
}
