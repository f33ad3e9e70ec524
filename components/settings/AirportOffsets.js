import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { t } from '../../includes/locales/Translate';
import { toPlainText } from '../../includes/roster/PlainText';
import { isAirportCode, MAX_OFFSET_MIN } from '../../includes/roster/SettingRules';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { readNumber } from '../../includes/TypedValues';
import Field from '../ui/Field';
import Hint from '../ui/Hint';
import LinkRow from '../ui/LinkRow';
import MinutesField from '../ui/MinutesField';
import Panel from '../ui/Panel';
import TapButton from '../ui/TapButton';

const airportCode = text => isAirportCode(toPlainText(text)) || t('field.airport');

function OffsetForm({ onAdd }) {
  const { control, handleSubmit } = useForm({ defaultValues: { airport: '', minutes: '' } });
  const add = handleSubmit(({ airport, minutes }) => onAdd(toPlainText(airport), readNumber(minutes)));
  return (
    <>
      <Field
        control={control}
        name="airport"
        label={t('offsets.airport')}
        validate={airportCode}
        autoCapitalize="characters"
        autoFocus
      />
      <MinutesField
        control={control}
        name="minutes"
        label={t('offsets.minutes')}
        max={MAX_OFFSET_MIN}
        onSubmitEditing={add}
      />
      <TapButton mode="contained" onPress={add}>
        {t('offsets.save')}
      </TapButton>
    </>
  );
}

export default function AirportOffsets() {
  const { changeSettings } = useActions();
  const [isAdding, setAdding] = useState(false);
  const offsets = useCrew(state => state.settings.airportOffsetsMin);

  function add(iata, minutes) {
    changeSettings({ airportOffsetsMin: { ...offsets, [iata]: minutes } });
    setAdding(false);
  }

  function remove(iata) {
    const { [iata]: removed, ...airportOffsetsMin } = offsets;
    changeSettings({ airportOffsetsMin });
  }

  return (
    <Panel title={t('offsets.title')}>
      <Hint>{t('offsets.why')}</Hint>
      {Object.entries(offsets).map(([iata, minutes]) => {
        const title = t('offsets.row', { iata, minutes });
        return (
          <LinkRow
            key={iata}
            icon="airport"
            title={title}
            endIcon="close"
            aria-label={`${title}, ${t('action.remove')}`}
            onPress={() => remove(iata)}
          />
        );
      })}
      {isAdding && <OffsetForm onAdd={add} />}
      <TapButton mode={isAdding ? 'text' : 'contained-tonal'} onPress={() => setAdding(!isAdding)}>
        {t(isAdding ? 'action.cancel' : 'offsets.add')}
      </TapButton>
    </Panel>
  );
}
