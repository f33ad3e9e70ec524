import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { localZone } from '../../includes/airports/Airports';
import { t } from '../../includes/locales/Translate';
import { zoneLabel } from '../../includes/locales/Wording';
import { handSetShowUp } from '../../includes/roster/ShowUp';
import { useActions } from '../../includes/state/EngineContext';
import { formatClock } from '../../includes/time/Formats';
import { readTimeOfDay } from '../../includes/TypedValues';
import Hint from '../ui/Hint';
import Panel from '../ui/Panel';
import TapButton from '../ui/TapButton';
import TimeField from '../ui/TimeField';

function ShowUpForm({ duty, onClose }) {
  const { setShowUp } = useActions();
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { time: formatClock(duty.showUpUtc, localZone(duty.depIata)) }
  });

  function save({ time }) {
    const at = handSetShowUp(duty, readTimeOfDay(time));
    if (at === null) return setError('time', { message: t('byHand.outOfReach') });
    setShowUp(duty, at);
    onClose();
  }

  return (
    <>
      <TimeField control={control} name="time" label={t('byHand.field', { zone: zoneLabel(duty.depIata) })} />
      <TapButton mode="contained" onPress={handleSubmit(save)}>
        {t('action.save')}
      </TapButton>
      <TapButton mode="text" onPress={onClose}>
        {t('action.cancel')}
      </TapButton>
    </>
  );
}

export default function HandSetShowUp({ duty }) {
  const { setShowUp } = useActions();
  const [isEditing, setEditing] = useState(false);

  return (
    <Panel title={t('byHand.title')}>
      <Hint>{t('byHand.why')}</Hint>
      {isEditing ? (
        <ShowUpForm duty={duty} onClose={() => setEditing(false)} />
      ) : (
        <TapButton icon="clock-edit-outline" onPress={() => setEditing(true)}>
          {t('byHand.set')}
        </TapButton>
      )}
      {!isEditing && duty.showUpSource === 'hand' && (
        <TapButton mode="text" onPress={() => setShowUp(duty, null)}>
          {t('byHand.clear')}
        </TapButton>
      )}
    </Panel>
  );
}
