import { Text } from 'react-native-paper';
import { t } from '../../includes/locales/Translate';
import { useCrew } from '../../includes/state/EngineContext';
import { findHoldover, hasSeasonEnded, SEASON } from '../../includes/winter/Holdover';
import Hint from '../ui/Hint';
import Notice from '../ui/Notice';
import Panel from '../ui/Panel';
import { CENTRED } from '../ui/Tokens';

const describeRange = ({ minMinutes, maxMinutes }) =>
  t('holdover.minutes', { range: minMinutes === maxMinutes ? minMinutes : `${minMinutes}–${maxMinutes}` });

export default function HoldoverResult({ conditions }) {
  const isOutOfDate = useCrew(state => hasSeasonEnded(state.now));
  const row = conditions && findHoldover(conditions);

  return (
    <Panel aria-live="polite">
      <Text variant={row ? 'displaySmall' : 'titleMedium'} style={CENTRED}>
        {row ? describeRange(row) : t(conditions ? 'holdover.none' : 'holdover.needsTemperature')}
      </Text>
      <Hint style={CENTRED}>{row ? `${SEASON}\n${row.source}` : SEASON}</Hint>
      {isOutOfDate && <Notice tone="danger" title={t('holdover.ended')} />}
      <Notice title={t('tool.referenceOnly')} lines={[t('holdover.limits')]} />
    </Panel>
  );
}
