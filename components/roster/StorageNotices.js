import { t } from '../../includes/locales/Translate';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { isRosterMissing } from '../../includes/state/Selectors';
import Notice from '../ui/Notice';

export default function StorageNotices() {
  const { retryAndArm, replaceFaultyData } = useActions();
  const faults = useCrew(state => state.storageFaults);
  // Replacing the roster with nothing would cancel the alarms that it had set.
  const canReplace = !useCrew(isRosterMissing);

  return [...new Set(Object.values(faults))].map(fault => {
    const names = Object.keys(faults).filter(name => faults[name] === fault);
    const isUnsaved = fault === 'unsaved';
    return (
      <Notice
        key={fault}
        tone="danger"
        title={t(`storage.${fault}`, { what: names.map(name => t(`stored.${name}`)).join(', ') })}
        lines={[t(`storage.${fault}Why`), !isUnsaved && t('storage.meanwhile')]}
        action={isUnsaved ? t('action.retry') : canReplace && t('storage.replace')}
        onAction={isUnsaved ? retryAndArm : () => replaceFaultyData(names)}
      />
    );
  });
}
