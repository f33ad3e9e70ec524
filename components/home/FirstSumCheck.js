import { t } from '../../includes/locales/Translate';
import { dutyName } from '../../includes/locales/Wording';
import { offsetFor } from '../../includes/roster/ShowUp';
import { useCrew } from '../../includes/state/EngineContext';
import ShowUpSum from '../roster/ShowUpSum';
import MinutesForm from '../settings/MinutesForm';
import Hint from '../ui/Hint';
import Panel from '../ui/Panel';

const OFFSET_SETTINGS = {
  domestic: ['showUpOffsetDomesticMin'],
  international: ['showUpOffsetIntlMin'],
  airport: []
};

/** Shown after the first link: airlines differ, and a wrong offset is a wrong alarm. */
export default function FirstSumCheck({ flight }) {
  const source = useCrew(state => offsetFor(flight, state.settings).source);
  return (
    <Panel title={t('firstSum.title')}>
      <Hint>{`${dutyName(flight)} · ${t('firstSum.why')}`}</Hint>
      <ShowUpSum duty={flight} />
      <MinutesForm
        key={source}
        names={[...OFFSET_SETTINGS[source], 'alarmLeadMin']}
        action={t('firstSum.confirm')}
        alsoSave={{ hasCheckedSum: true }}
      />
    </Panel>
  );
}
