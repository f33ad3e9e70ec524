import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { t } from '../../includes/locales/Translate';
import { MAX_MINUTES } from '../../includes/roster/SettingRules';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { readNumber } from '../../includes/TypedValues';
import MinutesField from '../ui/MinutesField';
import TapButton from '../ui/TapButton';

/** Edits the named settings. Leaving a field saves too, so that a typed value is never left unused. */
export default function MinutesForm({ names, action = t('action.save'), alsoSave }) {
  const { changeSettings } = useActions();
  const [hasSaved, setSaved] = useState(false);
  const isStored = useCrew(state => !state.storageFaults.settings);
  const values = useCrew(state =>
    Object.fromEntries(names.map(name => [name, String(state.settings[name])]))
  );
  const { control, handleSubmit, trigger, getValues } = useForm({
    values,
    mode: 'onChange',
    resetOptions: { keepErrors: true }
  });

  const typedValues = () => Object.fromEntries(names.map(name => [name, readNumber(getValues(name))]));

  async function saveQuietly() {
    if (await trigger()) changeSettings(typedValues());
  }

  const save = handleSubmit(() => {
    changeSettings({ ...typedValues(), ...alsoSave });
    setSaved(true);
  });

  return (
    <>
      {names.map(name => (
        <MinutesField
          key={name}
          control={control}
          name={name}
          max={MAX_MINUTES[name]}
          label={t(`setting.${name}`)}
          onFocus={() => setSaved(false)}
          onBlur={saveQuietly}
        />
      ))}
      <TapButton mode="contained" icon={hasSaved && isStored ? 'check' : undefined} onPress={save}>
        {hasSaved && isStored ? t('action.saved') : action}
      </TapButton>
    </>
  );
}
