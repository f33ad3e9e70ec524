import { describeChange } from '../../includes/locales/AlarmWording';
import { t } from '../../includes/locales/Translate';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import Notice from '../ui/Notice';

const UNREADABLE_SHOWN = 8;

/** What the last syncs changed, could not read, or left out. */
export default function RosterNotices() {
  const { dismissChanges } = useActions();
  const { changes, unreadable, omitted } = useCrew(state => state.roster);
  const unreadableLines = unreadable
    .slice(0, UNREADABLE_SHOWN)
    .map(({ title, cause }) => `${title || t('duty.untitled')}: ${t(`unreadable.${cause}`)}`);

  return (
    <>
      {changes.length > 0 && (
        <Notice
          icon="calendar-edit"
          title={t('changes.title')}
          lines={changes.map(describeChange)}
          action={t('changes.seen')}
          onAction={dismissChanges}
        />
      )}
      {unreadable.length > 0 && (
        <Notice
          tone="danger"
          title={t('unreadable.title')}
          lines={[
            ...unreadableLines,
            unreadable.length > UNREADABLE_SHOWN && t('unreadable.more'),
            t('unreadable.remedy')
          ]}
        />
      )}
      {omitted > 0 && <Notice title={t('roster.trimmed')} lines={[t('roster.trimmedWhy', { omitted })]} />}
    </>
  );
}
