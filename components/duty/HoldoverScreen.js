import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { t } from '../../includes/locales/Translate';
import { readNumber } from '../../includes/TypedValues';
import {
  CONCENTRATIONS,
  FLUID_TYPES,
  INTENSITIES,
  PRECIPITATIONS,
  SPEEDS,
  SURFACES
} from '../../includes/winter/Holdover';
import ChoiceGroup from '../ui/ChoiceGroup';
import Field, { SIGNED_KEYPAD } from '../ui/Field';
import { numberWithin } from '../ui/FieldRules';
import Hint from '../ui/Hint';
import Page from '../ui/Page';
import Panel from '../ui/Panel';
import HoldoverResult from './HoldoverResult';

// Only to catch a slip of the finger. The table decides which temperatures have a time.
const plausibleTemperature = numberWithin({ min: -60, max: 60 });

export default function HoldoverScreen() {
  const [choices, setChoices] = useState({
    fluidType: 'I',
    surface: 'aluminum',
    speed: 'low',
    concentration: '100/0',
    precip: 'snow',
    intensity: 'moderate'
  });
  const { control } = useForm({ mode: 'onChange', delayError: 600, defaultValues: { temperature: '' } });
  const temperature = useWatch({ control, name: 'temperature' });

  const choice = (name, options, describe = option => t(`winter.${option}`)) => (
    <ChoiceGroup
      label={t(`holdover.${name}`)}
      options={options}
      describe={describe}
      value={choices[name]}
      onChange={value => setChoices({ ...choices, [name]: value })}
    />
  );

  return (
    <Page>
      <Panel>
        {choice('fluidType', FLUID_TYPES, String)}
        {choices.fluidType === 'I'
          ? choice('surface', SURFACES)
          : choice('concentration', CONCENTRATIONS, String)}
        {choices.fluidType === 'III' && choice('speed', SPEEDS)}
        {choices.fluidType === 'III' && <Hint>{t('holdover.typeThree')}</Hint>}
        <Field
          control={control}
          name="temperature"
          label={t('holdover.temperature')}
          keyboardType={SIGNED_KEYPAD}
          validate={plausibleTemperature}
        />
        {choice('precip', PRECIPITATIONS)}
        {choice('intensity', INTENSITIES)}
      </Panel>
      <HoldoverResult
        conditions={
          plausibleTemperature(temperature) === true && { ...choices, temperatureC: readNumber(temperature) }
        }
      />
    </Page>
  );
}
