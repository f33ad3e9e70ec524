import { t } from '../../includes/locales/Translate';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { failedRingCount } from '../../includes/state/Selectors';
import Notice from '../ui/Notice';

export default function FailedRingsNotice() {
  const { retryAndArm } = useActions();
  const count = useCrew(failedRingCount);
  if (count === 0) return null;

  return (
    <Notice
      tone="danger"
      title={t('check.failed', { count })}
      lines={[t('check.failedWhy')]}
      action={t('action.retry')}
      onAction={retryAndArm}
    />
  );
}
