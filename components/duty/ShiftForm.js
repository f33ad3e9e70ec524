import { useForm, useWatch } from 'react-hook-form';
import { shiftTimes } from '../../includes/alarms/Shift';
import { t } from '../../includes/locales/Translate';
import { zuluMoment } from '../../includes/locales/Wording';
import { isMinutes, MAX_MINUTES } from '../../includes/roster/SettingRules';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { canRing } from '../../includes/state/Selectors';
import { formatClock } from '../../includes/time/Formats';
import { HOUR } from '../../includes/time/Units';
import { UTC } from '../../includes/time/Zones';
import { readNumber, readTimeOfDay } from '../../includes/TypedValues';
import Hint from '../ui/Hint';
import MinutesField from '../ui/MinutesField';
import TapButton from '../ui/TapButton';
import TimeField from '../ui/TimeField';

const inZulu = ({ takeoffUtc, fireAtUtc }) => ({
  takeoff: zuluMoment(takeoffUtc),
  alarm: zuluMoment(fireAtUtc)
});

export default function ShiftForm() {
  const { startShift } = useActions();
  const now = useCrew(state => state.now);
  const isAllowed = useCrew(canRing);
  const usualLead = useCrew(state => state.alarms.shift?.leadMin ?? state.settings.alarmLeadMin);
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { takeoff: formatClock((Math.ceil(now / HOUR) + 2) * HOUR, UTC), lead: String(usualLead) }
  });

  const typed = useWatch({ control });
  const takeoff = readTimeOfDay(typed.takeoff);
  const lead = readNumber(typed.lead);
  const isComplete = takeoff !== null && isMinutes(lead, MAX_MINUTES.alarmLeadMin);

  async function start() {
    const fault = await startShift(takeoff, lead);
    if (fault) setError('lead', { message: t('shift.inPast', inZulu(fault.details)) });
  }

  return (
    <>
      <TimeField control={control} name="takeoff" label={t('shift.takeoffField')} />
      <MinutesField
        control={control}
        name="lead"
        label={t('shift.leadField')}
        max={MAX_MINUTES.alarmLeadMin}
      />
      {isComplete && <Hint>{t('shift.preview', inZulu(shiftTimes(takeoff, lead, now)))}</Hint>}
      <TapButton mode="contained" icon="alarm-plus" disabled={!isAllowed} onPress={handleSubmit(start)}>
        {t('shift.start')}
      </TapButton>
    </>
  );
}
