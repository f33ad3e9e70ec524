import { useNavigation } from '@react-navigation/native';
import { t } from '../../includes/locales/Translate';
import { describeFault, describeMoment } from '../../includes/locales/Wording';
import { useActions, useCrew } from '../../includes/state/EngineContext';
import { hasRealRoster, isRosterStale } from '../../includes/state/Selectors';
import Notice from '../ui/Notice';

/** Says that the roster on screen may be out of date, and why. Draws nothing when it is fresh. */
export default function SyncNotice() {
  const navigation = useNavigation();
  const { sync, acceptEmptyRoster } = useActions();
  const { fault, isOnline, isStale, hasLink, hasRoster, lastSyncAt } = useCrew(state => ({
    fault: state.syncFault,
    isOnline: state.isOnline,
    isStale: isRosterStale(state),
    hasLink: state.link !== null,
    hasRoster: hasRealRoster(state),
    lastSyncAt: state.roster.lastSyncAt
  }));
  const title = lastSyncAt ? t('sync.lastUpdated', { time: describeMoment(lastSyncAt) }) : t('sync.never');
  const notice = (lines, action, onAction) => (
    <Notice icon="cloud-off-outline" title={title} lines={lines} action={action} onAction={onAction} />
  );

  if (!hasLink)
    return (
      hasRoster && notice([t('sync.noAddress')], t('roster.add'), () => navigation.navigate('RosterLink'))
    );
  if (fault?.code === 'emptyRoster')
    return notice([describeFault(fault)], t('sync.acceptEmpty'), acceptEmptyRoster);
  if (!isOnline) return notice([t('sync.offline'), isStale && t('sync.stale')]);
  if (!fault && !isStale) return null;
  return notice([fault && describeFault(fault), isStale && t('sync.stale')], t('sync.now'), sync);
}
