import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { t } from '../../includes/locales/Translate';
import { readNumber, readNumberList } from '../../includes/TypedValues';
import {
  coldCorrection,
  ELEVATION_RANGE_FT,
  MAX_ALTITUDE_FT,
  TEMPERATURE_RANGE_C
} from '../../includes/winter/ColdTemperature';
import Cluster from '../ui/Cluster';
import Field, { SIGNED_KEYPAD } from '../ui/Field';
import { numberWithin } from '../ui/FieldRules';
import Figure from '../ui/Figure';
import Notice from '../ui/Notice';
import Page from '../ui/Page';
import Panel from '../ui/Panel';
import TapButton from '../ui/TapButton';

const grouped = feet => String(feet).replace(/\B(?=\d{3}$)/, ',');

function altitudeList(text, form) {
  const altitudes = readNumberList(text);
  if (!altitudes) return t('ctac.badList');
  const tooLow = altitudes.find(altitude => altitude < readNumber(form.elevation));
  if (tooLow !== undefined) return t('ctac.below', { feet: grouped(tooLow) });
  return (
    altitudes.every(altitude => altitude <= MAX_ALTITUDE_FT) ||
    t('ctac.above', { feet: grouped(MAX_ALTITUDE_FT) })
  );
}

function Corrections({ form }) {
  const aerodrome = { elevationFt: readNumber(form.elevation), temperatureC: readNumber(form.temperature) };
  return (
    <Panel title={t('ctac.result')} aria-live="polite">
      {readNumberList(form.altitudes).map((altitudeFt, index) => {
        const correction = coldCorrection({ ...aerodrome, altitudeFt });
        return (
          <Cluster key={index}>
            <Figure label={t('ctac.published')} value={grouped(altitudeFt)} />
            <Figure label={t('ctac.correction')} value={`+${grouped(correction)}`} />
            <Figure label={t('ctac.corrected')} value={grouped(altitudeFt + correction)} />
          </Cluster>
        );
      })}
    </Panel>
  );
}

export default function CtacScreen() {
  const { control, handleSubmit } = useForm({
    defaultValues: { elevation: '', temperature: '', altitudes: '' }
  });
  const [calculated, setCalculated] = useState(null);
  const typed = useWatch({ control });
  // A result must never stand beside inputs that it was not made from.
  const isCurrent = calculated && Object.keys(typed).every(name => typed[name] === calculated[name]);

  const calculate = handleSubmit(form => {
    Keyboard.dismiss();
    setCalculated(form);
  });
  const field = (name, validate, keyboardType) => (
    <Field
      control={control}
      name={name}
      label={t(`ctac.${name}`)}
      validate={validate}
      keyboardType={keyboardType}
      onSubmitEditing={calculate}
    />
  );

  return (
    <Page>
      <Panel>
        {field('elevation', numberWithin(ELEVATION_RANGE_FT), 'number-pad')}
        {field('temperature', numberWithin(TEMPERATURE_RANGE_C), SIGNED_KEYPAD)}
        {field('altitudes', altitudeList, 'numbers-and-punctuation')}
        <TapButton mode="contained" onPress={calculate}>
          {t('ctac.calculate')}
        </TapButton>
      </Panel>
      {isCurrent && <Corrections form={calculated} />}
      <Notice title={t('tool.referenceOnly')} lines={[t('ctac.method')]} />
    </Page>
  );
}
