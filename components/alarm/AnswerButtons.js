import { t } from '../../includes/locales/Translate';
import { useActions } from '../../includes/state/EngineContext';
import TapButton from '../ui/TapButton';

export default function AnswerButtons({ alarm, canSnooze = true }) {
  const { answerAlarm } = useActions();
  return (
    <>
      {canSnooze && (
        <TapButton mode="contained" icon="alarm-snooze" onPress={() => answerAlarm(alarm, 'snooze')}>
          {t('ring.snooze')}
        </TapButton>
      )}
      <TapButton icon="alarm-off" onPress={() => answerAlarm(alarm, 'dismiss')}>
        {t('ring.dismiss')}
      </TapButton>
    </>
  );
}
