import { t } from '../../includes/locales/Translate';
import { possibleBases, SEOUL_BASE } from '../../includes/roster/NightStops';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import ChoiceGroup from '../ui/ChoiceGroup';
import Hint from '../ui/Hint';
import Panel from '../ui/Panel';

const baseName = iata => (iata === SEOUL_BASE ? t('base.seoul') : iata);

export default function HomeBase() {
  const { changeSettings } = useActions();
  const chosen = useCrew(state => state.settings.homeBase);
  const { duties, detectedBase } = useCrew(state => state.plan);

  return (
    <Panel>
      <ChoiceGroup
        label={t('base.title')}
        options={[...new Set([null, ...possibleBases(duties), chosen])]}
        describe={iata => (iata ? baseName(iata) : t('base.automatic', { base: baseName(detectedBase) }))}
        value={chosen}
        onChange={homeBase => changeSettings({ homeBase })}
      />
      <Hint>{t('base.why')}</Hint>
    </Panel>
  );
}
